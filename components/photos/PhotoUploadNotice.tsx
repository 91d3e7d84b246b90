import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedUploads } from '../../hooks/properties/usePhotoQueue';
import { useIsOnline } from '../../hooks/useSync';
import { Notice } from '../common/Notice';

interface PhotoUploadNoticeProps {
  /** Omit it to cover the whole portfolio. */
  propertyId?: string;
  className?: string;
}

/** The state of the photos that are saved but not uploaded. Renders nothing if there are none. */
export function PhotoUploadNotice({
  propertyId,
  className,
}: PhotoUploadNoticeProps): ReactElement | null {
  const { t } = useTranslation(['propertyForm', 'common']);
  const isOnline = useIsOnline();
  const { photos, retryUploads } = useQueuedUploads(propertyId);
  const errorMessages = photos.flatMap(({ errorMessage }) => errorMessage ?? []);

  if (errorMessages.length > 0) {
    const message = t('uploads.failed', { count: errorMessages.length, reason: errorMessages[0] });
    const action = { label: t('common:actions.retry'), onPress: retryUploads };
    return <Notice tone="error" message={message} action={action} className={className} />;
  }
  if (photos.length === 0) return null;
  return (
    <Notice
      tone={isOnline ? 'info' : 'warning'}
      message={t(isOnline ? 'uploads.running' : 'uploads.offline', { count: photos.length })}
      className={className}
    />
  );
}
