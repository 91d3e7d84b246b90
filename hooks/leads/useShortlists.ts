import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../services/toast';
import { buildWhatsAppUrl } from '../../utils/contactLinks';
import type { Lead, Shortlist } from '../../utils/records';
import { usePublicUrls } from '../usePublicUrls';
import { useRecordActions } from '../useRecords';
import { useServices } from '../useServices';
import { useSyncActions } from '../useSync';

/**
 * Returns a function that saves a shortlist and waits for the server to assign its token. After a
 * failure the shortlist stays in the outbox, so the next call reuses it.
 */
export function useShortlistCreation(
  leadId: string
): (propertyIds: string[]) => Promise<Shortlist> {
  const { createRecord, updateRecord, getRecord } = useRecordActions();
  const { pushRecordEdits } = useSyncActions();
  const shortlistId = useRef<string | null>(null);

  return async (propertyIds) => {
    if (shortlistId.current) {
      await updateRecord('shortlist', shortlistId.current, { propertyIds });
    } else {
      shortlistId.current = (await createRecord('shortlist', { leadId, propertyIds })).id;
    }
    await pushRecordEdits(shortlistId.current);

    const shortlist = getRecord('shortlist', shortlistId.current);
    if (!shortlist) {
      throw new Error(`Shortlist ${shortlistId.current} was deleted with lead ${leadId}`);
    }
    return shortlist;
  };
}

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
