import { useMemo } from 'react';

import type { DoorfolioApi } from '../services/api/generated';
import type { AppServices } from '../services/appServices';
import type { BillingService } from '../services/billing/billingService';
import { useAccount, useAppData, useSessionState } from './useAppData';

export function useServices(): AppServices {
  return useAppData().services;
}

/** The SDK for direct calls, with the session's token if signed in. It rejects with ApiError. */
export function useApi(): DoorfolioApi {
  const { anonymousApi } = useAppData();
  return useSessionState((state) => state.account?.api ?? anonymousApi);
}

export function useBillingService(): BillingService {
  const { createBillingService } = useServices();
  const { api, client } = useAccount();
  return useMemo(() => createBillingService(api, client), [createBillingService, api, client]);
}
