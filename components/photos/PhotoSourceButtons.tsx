import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useColorTokens } from '../../hooks/useColorTokens';
import type { PhotoSource } from '../../services/device/deviceServices';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

const SIZES = {
  small: { boxClass: 'min-h-[52px] flex-row flex-wrap', iconSize: 22 },
  large: { boxClass: 'min-h-32', iconSize: 32 },
};

interface PhotoSourceButtonsProps {
  size: keyof typeof SIZES;
  hasError: boolean;
  isPreparing: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({
  size,
  hasError,
  isPreparing,
  onSelect,
}: PhotoSourceButtonsProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  const colors = useColorTokens();
  const boxClass = clsx(
    'flex-1 content-center items-center justify-center gap-x-2 gap-y-1 rounded-2xl border-[1.5px] border-dashed bg-surface p-2',
    hasError ? 'border-error' : 'border-track',
    SIZES[size].boxClass
  );

  return (
    <View className="flex-row gap-3">
      {isPreparing ? (
        <View accessible aria-busy aria-live="polite" className={boxClass}>
          <ActivityIndicator color={colors.primary} />
          <AppText color="muted">{t('photos.preparing')}</AppText>
        </View>
      ) : (
        SOURCES.map(({ source, icon }) => (
          <Pressable
            key={source}
            role="button"
            aria-label={t(`photos.${source}`)}
            onPress={() => onSelect(source)}
            className={clsx(boxClass, 'active:opacity-70')}>
            <Icon name={icon} size={SIZES[size].iconSize} color="primary" />
            <AppText variant="label" color="primary">
              {t(`photos.${source}`)}
            </AppText>
          </Pressable>
        ))
      )}
    </View>
  );
}
