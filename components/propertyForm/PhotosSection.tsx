import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedUploads } from '../../hooks/properties/usePhotoQueue';
import type { PropertyEditor } from '../../hooks/properties/usePropertyForm';
import { usePropertyFormPhotos } from '../../hooks/properties/usePropertyFormPhotos';
import type { PhotoSelection } from '../../hooks/usePhotoSelection';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { PhotoGrid, type PhotoGridProps } from '../photos/PhotoGrid';
import { PhotoPermissionDialog } from '../photos/PhotoPermissionDialog';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { PhotoUploadNotice } from '../photos/PhotoUploadNotice';

interface PhotosSectionProps extends Pick<PhotoGridProps, 'scrollViewRef'> {
  editor: PropertyEditor;
  selection: PhotoSelection;
}

export function PhotosSection({
  editor,
  selection,
  scrollViewRef,
}: PhotosSectionProps): ReactElement {
  const { t } = useTranslation('propertyForm');
  const { photos, maxPhotoCount, errorMessage, addPhotos, setPhotoIds } = usePropertyFormPhotos(
    editor,
    selection
  );
  const { retryUploads } = useQueuedUploads(editor.propertyId);
  const hint = photos.length > 1 ? t('photos.reorderHint') : t('photos.emptyHint');

  const counter = maxPhotoCount !== undefined && (
    <AppText variant="small" weight="semibold" color="muted">
      {t('photos.count', { photoCount: photos.length, limit: maxPhotoCount })}
    </AppText>
  );

  return (
    <Section title={t('sections.photos')} action={counter}>
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          scrollViewRef={scrollViewRef}
          onChange={setPhotoIds}
          onRetry={retryUploads}
        />
      )}
      {editor.propertyId !== undefined && <PhotoUploadNotice propertyId={editor.propertyId} />}
      <PhotoSourceButtons
        size={photos.length > 0 ? 'small' : 'large'}
        hasError={errorMessage !== undefined}
        isPreparing={selection.isPreparing}
        onSelect={(source) => void addPhotos(source)}
      />
      <AppText
        variant="small"
        color={errorMessage ? 'error' : 'muted'}
        role={errorMessage ? 'alert' : undefined}
        accessibilityLiveRegion="polite"
        className="-mt-2">
        {errorMessage ?? hint}
      </AppText>
      <PhotoPermissionDialog source={selection.deniedSource} onClose={selection.dismissDenial} />
    </Section>
  );
}
