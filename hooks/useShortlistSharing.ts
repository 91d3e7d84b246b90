import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../services/toast';
import { buildWhatsAppUrl } from '../utils/contactLinks';
import type { Lead, Shortlist } from '../utils/records';
import { usePublicUrls } from './usePublicUrls';
import { useServices } from './useServices';

/** Sends the link to the lead's WhatsApp, or to the share sheet if the lead has no phone. */
export function useShortlistSharing(lead: Lead): (shortlist: Shortlist) => Promise<void> {
  const { t } = useTranslation(['shortlists', 'leads']);
  const { linking, sharing } = useServices();
  const { getShortlistUrl } = usePublicUrls();

  return async (shortlist) => {
    const url = getShortlistUrl(shortlist);
    const message = t('message');
    try {
      if (lead.phone) {
        await linking.openUrl(buildWhatsAppUrl(lead.phone, `${message}\n${url}`));
      } else {
        await sharing.shareLink({ url, message });
      }
    } catch {
      showErrorToast(t('leads:contact.noApp'));
    }
  };
}
