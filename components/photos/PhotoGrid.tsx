import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import type { FormPhoto } from '../../hooks/usePropertyFormPhotos';
import { PhotoOptionsSheet } from './PhotoOptionsSheet';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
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
        columns={COLUMN_COUNT}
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
