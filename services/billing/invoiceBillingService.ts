import { t } from 'i18next';

import { buildEmailUrl } from '../../utils/contactLinks';
import { createLocalError } from '../api/requestError';
import type { DoorfolioApi } from '../api/generated';
import type { Linking } from '../device/deviceServices';
import { fetchSubscription, type BillingService } from './billingService';

/** A purchase asks the operator for an invoice; the operator sets the plan once it is paid. */
export function createInvoiceBillingService(api: DoorfolioApi, linking: Linking): BillingService {
  return {
    getOffers: async () => (await api.listOffers()).data.items,
    purchase: async (offerId) => (await api.requestUpgrade({ body: { offerId } })).data,
    restore: () => fetchSubscription(api),
    async manage() {
      await openBillingMail(api, linking);
      return fetchSubscription(api);
    },
  };
}

async function openBillingMail(api: DoorfolioApi, linking: Linking): Promise<void> {
  const { billingEmail } = (await api.listOffers()).data;
  try {
    await linking.openUrl(buildEmailUrl(billingEmail, t('plan:billingMail.subject')));
  } catch {
    throw createLocalError('no_mail_app', t('plan:billingMail.noMailApp', { billingEmail }));
  }
}
