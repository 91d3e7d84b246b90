import { t } from 'i18next';
import { useMemo } from 'react';

import {
  PurchaseCancelledError,
  type BillingService,
  type Offer,
} from '../../services/billing/billingService';
import { showFailureToast, showSuccessToast } from '../../services/toast';
import { useAccount } from '../useAppData';
import { useOnlineAction, type OnlineAction } from '../useOnlineAction';
import { useServerValue, type ServerValue } from '../useServerValue';
import { useServices } from '../useServices';
import { useSyncActions } from '../useSync';

interface BillingActions {
  purchase: OnlineAction<[offerId: string]>;
  restore: OnlineAction<[]>;
  manage: OnlineAction<[]>;
}

function useBillingService(): BillingService {
  const { createBillingService } = useServices();
  const { api, client } = useAccount();
  return useMemo(() => createBillingService(api, client), [createBillingService, api, client]);
}

export function useOffers(): ServerValue<Offer[]> {
  const billing = useBillingService();
  return useServerValue('offers', () => billing.getOffers());
}

/** Each action ends with a sync, because the plan that the app enforces is the server's. */
export function useBillingActions(): BillingActions {
  const billing = useBillingService();
  const { syncNow } = useSyncActions();

  async function purchaseOffer(offerId: string): Promise<void> {
    try {
      const { plan } = await billing.purchase(offerId);
      await syncNow();
      showSuccessToast(
        plan === 'premium' ? t('plan:purchase.confirmed') : t('plan:purchase.requested')
      );
    } catch (error) {
      if (!(error instanceof PurchaseCancelledError)) throw error;
    }
  }

  async function restorePlan(): Promise<void> {
    const { plan } = await billing.restore();
    await syncNow();
    showSuccessToast(t(`plan:restored.${plan}`));
  }

  async function manageSubscription(): Promise<void> {
    await billing.manage();
    await syncNow();
  }

  return {
    purchase: useOnlineAction(purchaseOffer, { onError: showFailureToast }),
    restore: useOnlineAction(restorePlan, { onError: showFailureToast }),
    manage: useOnlineAction(manageSubscription, { onError: showFailureToast }),
  };
}
