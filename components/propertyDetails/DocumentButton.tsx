import kebabCase from 'lodash/kebabCase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useServerFileSharing } from '../../hooks/useServerFileSharing';
import { useSyncActions } from '../../hooks/useSync';
import { showFailureToast } from '../../services/toast';
import type { Property } from '../../utils/records';
import { ActionButton } from '../common/ActionButton';

const DOCUMENT_TYPES = {
  flyer: { pathSegment: 'flyer', icon: 'qr-code-outline' },
  ownerReport: { pathSegment: 'owner-report', icon: 'analytics-outline' },
} as const;

interface DocumentButtonProps {
  property: Property;
  documentType: keyof typeof DOCUMENT_TYPES;
}

export function DocumentButton({ property, documentType }: DocumentButtonProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const { pushRecordEdits } = useSyncActions();
  const shareServerFile = useServerFileSharing();
  const { pathSegment, icon } = DOCUMENT_TYPES[documentType];
  const title = t(`documents.${documentType}`);

  async function shareDocument(): Promise<void> {
    // The server draws the PDF, so it needs the edits that are still queued on this device.
    await pushRecordEdits(property.id);
    await shareServerFile({
      path: `/properties/${property.id}/${pathSegment}`,
      fileName: `${kebabCase(title)}-${property.slug}.pdf`,
      mimeType: 'application/pdf',
      title,
    });
  }

  const { run, isRunning } = useOnlineAction(shareDocument, { onError: showFailureToast });
  return (
    <ActionButton
      variant="outline"
      icon={icon}
      label={title}
      isLoading={isRunning}
      onPress={run}
      className="grow"
    />
  );
}
