import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A round photo over the name's initial, which stays visible if the photo cannot load. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps): ReactElement {
  // Destructuring reads a whole code point, where name[0] would split an emoji.
  const [initial] = name.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className="items-center justify-center overflow-hidden rounded-full bg-primary-tint">
      <AppText
        weight="bold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}>
        {initial}
      </AppText>
      {photoUrl ? <Image source={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
