import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormPhoto } from '../../hooks/usePropertyFormPhotos';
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

  function movePhoto(targetIndex: number): void {
    onClose();
    onMove(targetIndex);
  }

  function removePhoto(): void {
    onClose();
    onRemove();
  }

  if (photo === undefined) return null;
  return (
    <Sheet title={t('photos.name', { position: index + 1 })} isVisible onClose={onClose}>
      <Image source={photo.uri} accessible={false} className="h-44 rounded-2xl bg-subtle" />
      <View className="-my-2">
        {index > 0 && (
          <>
            <MenuRow
              icon="star-outline"
              label={t('photos.makeCover')}
              onPress={() => movePhoto(0)}
            />
            <MenuRow
              icon="arrow-back"
              label={t('photos.moveEarlier')}
              onPress={() => movePhoto(index - 1)}
            />
          </>
        )}
        {index < photos.length - 1 && (
          <MenuRow
            icon="arrow-forward"
            label={t('photos.moveLater')}
            onPress={() => movePhoto(index + 1)}
          />
        )}
        <MenuRow
          icon="trash-outline"
          label={t('common:actions.remove')}
          isDestructive
          onPress={removePhoto}
        />
      </View>
    </Sheet>
  );
}
