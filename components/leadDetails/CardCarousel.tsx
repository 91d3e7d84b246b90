import type { ReactElement } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';

const INITIAL_CARD_COUNT = 3;

type CardCarouselProps<Item> = Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'>;

/** A virtualised row of cards that scrolls from edge to edge of a ScrollScreen. */
export function CardCarousel<Item>(props: CardCarouselProps<Item>): ReactElement {
  return (
    <View className="-mx-6">
      <FlatList
        {...props}
        horizontal
        initialNumToRender={INITIAL_CARD_COUNT}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-6"
      />
    </View>
  );
}
