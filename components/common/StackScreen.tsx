import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BrandHeaderArea } from './BrandHeaderArea';
import { RoundIconButton } from './RoundIconButton';

export interface StackScreenProps {
  title: string;
  /** A control at the end of the header, in the `onBrand` color. */
  headerAction?: ReactNode;
  children?: ReactNode;
}

/** A page under the gradient header with its Back button. */
export function StackScreen({ title, headerAction, children }: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-1 bg-background">
      <BrandHeaderArea>
        <View className="min-h-14 flex-row items-center gap-1 px-3">
          <RoundIconButton
            icon="arrow-back"
            label={t('actions.back')}
            color="onBrand"
            onPress={navigation.goBack}
          />
          <AppText
            variant="header"
            color="onBrand"
            role="heading"
            numberOfLines={2}
            className="flex-1 text-center">
            {title}
          </AppText>
          <View className="min-w-11 flex-row">{headerAction}</View>
        </View>
      </BrandHeaderArea>
      {children}
    </View>
  );
}
