import { useTranslation } from 'react-i18next';

import { showErrorToast, showFailureToast } from '../../services/toast';
import type { Property } from '../../utils/records';
import { useAccount } from '../useAppData';
import { usePublicUrls } from '../usePublicUrls';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';

/** Returns a function that opens the share sheet for a property's page. It never rejects. */
export function usePropertySharing(): (property: Property) => Promise<void> {
  const { t } = useTranslation('portfolio');
  const { sharing } = useServices();
  const { getPropertyUrl } = usePublicUrls();
  const { shareQueue } = useAccount();

  return useStableCallback(async (property: Property) => {
    if (property.status !== 'active') {
      showErrorToast(t(`notShareable.${property.status}`));
      return;
    }
    try {
      const isShared = await sharing.shareLink({
        url: getPropertyUrl(property),
        message: property.title,
      });
      if (isShared) {
        await shareQueue.recordShare(property.id);
      }
    } catch (error) {
      showFailureToast(error);
    }
  });
}
