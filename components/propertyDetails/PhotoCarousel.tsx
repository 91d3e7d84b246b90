import clsx from 'clsx';
import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Photo } from '../../utils/records';
import { AppText } from '../common/AppText';
import { PropertyImage } from '../properties/PropertyImage';

const PHOTO_HEIGHT = 300;
const MAX_DOT_COUNT = 10;

export function PhotoCarousel({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { width } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const photoIndex = clamp(scrolledIndex, 0, photos.length - 1);
  const photoSize = { width, height: PHOTO_HEIGHT };

  if (photos.length === 0) {
    return <PropertyImage photo={undefined} variantWidth={960} className="h-44" />;
  }
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View
            accessible
            role="img"
            aria-label={t('details.photo', { number: index + 1, total: photos.length })}>
            <PropertyImage photo={item} variantWidth={960} style={photoSize} />
          </View>
        )}
      />
      <View
        aria-hidden
        className="pointer-events-none absolute inset-x-4 bottom-4 h-7 items-center justify-center">
        {photos.length > 1 && photos.length <= MAX_DOT_COUNT && (
          <View className="flex-row gap-1.5 rounded-full bg-black/30 p-1.5">
            {photos.map((photo, index) => (
              <View
                key={photo.id}
                className={clsx(
                  'h-1.5 rounded-full bg-white',
                  index === photoIndex ? 'w-4' : 'w-1.5 opacity-60'
                )}
              />
            ))}
          </View>
        )}
        <View className="absolute right-0 rounded-full bg-black/60 px-3 py-1">
          <AppText
            variant="caption"
            weight="bold"
            color="white">{`${photoIndex + 1} / ${photos.length}`}</AppText>
        </View>
      </View>
    </View>
  );
}
