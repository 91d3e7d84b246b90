import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import type { FormPhoto } from '../../hooks/properties/usePropertyFormPhotos';
import { PhotoOptionsSheet } from './PhotoOptionsSheet';
import { DRAG_DELAY_MS, PhotoTile } from './PhotoTile';

/** In a narrower window, the Remove button would cover the center of a three-column tile. */
const THREE_COLUMN_MIN_WIDTH = 360;
const TILE_GAP = 8;

export interface PhotoGridProps {
  photos: FormPhoto[];
  /** The ancestor to scroll when a photo is dragged to its edge. */
  scrollViewRef: SortableGridProps<FormPhoto>['scrollableRef'];
  onChange: (photoIds: string[]) => void;
  onRetry: () => void;
}

export function PhotoGrid({
  photos,
  scrollViewRef,
  onChange,
  onRetry,
}: PhotoGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const photoIds = photos.map(({ id }) => id);

  function movePhoto(photoId: string, targetIndex: number): void {
    setSelectedId(null);
    const otherIds = without(photoIds, photoId);
    onChange([...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)]);
  }

  function removePhoto(photoId: string): void {
    setSelectedId(null);
    onChange(without(photoIds, photoId));
  }

  return (
    <>
      <Sortable.Grid
        data={photos}
        columns={width >= THREE_COLUMN_MIN_WIDTH ? 3 : 2}
        dragActivationDelay={DRAG_DELAY_MS}
        rowGap={TILE_GAP}
        columnGap={TILE_GAP}
        scrollableRef={scrollViewRef}
        onDragEnd={({ data }) => onChange(data.map(({ id }) => id))}
        renderItem={({ item, index }) => (
          <PhotoTile
            photo={item}
            index={index}
            onPress={() => setSelectedId(item.id)}
            onRemove={() => removePhoto(item.id)}
            onRetry={onRetry}
          />
        )}
      />
      {selectedId !== null && (
        <PhotoOptionsSheet
          photos={photos}
          index={photoIds.indexOf(selectedId)}
          onMove={(targetIndex) => movePhoto(selectedId, targetIndex)}
          onRemove={() => removePhoto(selectedId)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
