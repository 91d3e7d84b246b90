import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormPhoto } from '../../hooks/properties/usePropertyFormPhotos';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';

interface PhotoOptionsSheetProps {
  photos: FormPhoto[];
  index: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Reorders without dragging, which screen readers and switch controls cannot do. */
export function PhotoOptionsSheet({
  photos,
  index,
  onMove,
  onRemove,
  onClose,
}: PhotoOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation(['propertyForm', 'common']);
  const photo = photos[index];
  if (photo === undefined) return null;

  const moves = [
    { icon: 'star-outline', label: t('photos.makeCover'), targetIndex: 0 },
    { icon: 'arrow-back', label: t('photos.moveEarlier'), targetIndex: index - 1 },
    { icon: 'arrow-forward', label: t('photos.moveLater'), targetIndex: index + 1 },
  ] as const;
  const availableMoves = moves.filter(
    ({ targetIndex }) => targetIndex !== index && photos[targetIndex] !== undefined
  );

  return (
    <Sheet title={t('photos.name', { position: index + 1 })} isVisible onClose={onClose}>
      <Image source={photo.uri} accessible={false} className="h-44 rounded-2xl bg-subtle" />
      <View className="-my-2">
        {availableMoves.map(({ icon, label, targetIndex }) => (
          <MenuRow
            key={icon}
            icon={icon}
            label={label}
            hasChevron={false}
            onPress={() => onMove(targetIndex)}
          />
        ))}
        <MenuRow
          icon="trash-outline"
          label={t('common:actions.remove')}
          isDestructive
          hasChevron={false}
          onPress={onRemove}
        />
      </View>
    </Sheet>
  );
}
