import clsx from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useMediaUrl } from '../../hooks/usePublicUrls';
import type { MediaWidth } from '../../utils/publicUrls';
import type { Photo } from '../../utils/records';
import { Icon } from '../common/Icon';

const FADE_DURATION_MS = 150;

interface PropertyImageProps {
  photo: Photo | undefined;
  variantWidth: MediaWidth;
  className?: string;
  style?: ViewStyle;
}

/** The icon behind the photo shows while it loads, and when there is none. */
export function PropertyImage({
  photo,
  variantWidth,
  className,
  style,
}: PropertyImageProps): ReactElement {
  const getMediaUrl = useMediaUrl();
  return (
    <View
      aria-hidden
      style={style}
      className={clsx('items-center justify-center overflow-hidden bg-subtle', className)}>
      <Icon name="image-outline" size={28} color="muted" />
      {photo && (
        <Image
          source={getMediaUrl(photo.storageKey, variantWidth)}
          recyclingKey={photo.id}
          contentFit="cover"
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
