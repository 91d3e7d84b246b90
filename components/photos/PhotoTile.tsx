import { Image } from 'expo-image';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useUploadProgress } from '../../hooks/properties/usePhotoQueue';
import type { FormPhoto } from '../../hooks/properties/usePropertyFormPhotos';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon } from '../common/Icon';
import { ProgressMeter } from '../common/ProgressMeter';

export const DRAG_DELAY_MS = 300;
const CROSSFADE_DURATION_MS = 150;

/** A hold starts a drag. Handling it as a long press stops its release from calling onPress. */
const TAP_ONLY_PROPS = { delayLongPress: DRAG_DELAY_MS, onLongPress: noop };

interface PhotoTileProps {
  photo: FormPhoto;
  index: number;
  onPress: () => void;
  onRemove: () => void;
  onRetry: () => void;
}

export function PhotoTile({
  photo,
  index,
  onPress,
  onRemove,
  onRetry,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  const position = index + 1;
  const hasFailed = photo.uploadState === 'failed';

  return (
    <View className="aspect-square">
      <Pressable
        role="button"
        aria-label={hasFailed ? t('photos.retry', { position }) : t('photos.name', { position })}
        aria-valuetext={t(`photos.uploadState.${photo.uploadState}`)}
        {...TAP_ONLY_PROPS}
        onPress={hasFailed ? onRetry : onPress}
        className="flex-1 overflow-hidden rounded-xl bg-subtle active:opacity-70">
        <Image source={photo.uri} transition={CROSSFADE_DURATION_MS} className="flex-1" />
        {photo.uploadState === 'pending' && (
          <PendingOverlay photoId={photo.id} position={position} />
        )}
        {hasFailed && <RetryOverlay />}
        {index === 0 && !hasFailed && <CoverBadge />}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('photos.remove', { position })}
        {...TAP_ONLY_PROPS}
        onPress={onRemove}
        className="absolute right-0 top-0 size-11 items-end p-1.5 active:opacity-70">
        <View className="size-6 items-center justify-center rounded-full bg-black/60">
          <Icon name="close" size={16} color="white" />
        </View>
      </Pressable>
    </View>
  );
}

function CoverBadge(): ReactElement {
  const { t } = useTranslation('propertyForm');
  return (
    <View className="absolute bottom-1.5 left-1.5 overflow-hidden rounded-lg px-2 py-0.5">
      <BrandGradient />
      <AppText variant="caption" weight="bold" color="onBrand">
        {t('photos.cover')}
      </AppText>
    </View>
  );
}

function PendingOverlay({
  photoId,
  position,
}: {
  photoId: string;
  position: number;
}): ReactElement {
  const { t } = useTranslation('propertyForm');
  const fraction = useUploadProgress(photoId);

  if (fraction === null) {
    return (
      <View className="absolute left-1.5 top-1.5 size-6 items-center justify-center rounded-full bg-black/60">
        <Icon name="cloud-upload-outline" size={14} color="white" />
      </View>
    );
  }
  return (
    <View className="absolute inset-0 justify-center bg-black/50 px-3">
      <ProgressMeter
        label={t('photos.uploading', { position })}
        fraction={fraction}
        color="brandStart"
      />
    </View>
  );
}

function RetryOverlay(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 items-center justify-center rounded-xl border-2 border-error bg-black/60">
      <Icon name="refresh" size={24} color="white" />
      <AppText variant="caption" weight="bold" color="white" className="text-center">
        {t('actions.retry')}
      </AppText>
    </View>
  );
}
