import type { DoorfolioApi } from '../services/api/generated';
import type { AppServices } from '../services/appServices';
import { useAppData, useSessionState } from './useAppData';

export function useServices(): AppServices {
  return useAppData().services;
}

/** The SDK for direct calls, with the session's token if signed in. It rejects with RequestError. */
export function useApi(): DoorfolioApi {
  const { anonymousApi } = useAppData();
  return useSessionState((state) => state.account?.api ?? anonymousApi);
}
