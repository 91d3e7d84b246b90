import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/appServices';
import { createAppData, startAppData, type AppData } from '../sync/appData';
import { startSyncScheduler } from '../sync/syncScheduler';

export const AppDataContext = createContext<AppData | null>(null);

interface AppDataProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Restores the session, and keeps the signed-in account in sync while it is mounted. */
export function AppDataProvider({ services, children }: AppDataProviderProps): ReactElement {
  const [appData] = useState(() => createAppData(services));
  const account = useStore(appData.session.store, (state) => state.account);

  useEffect(() => startAppData(appData), [appData]);

  useEffect(() => {
    if (!account) {
      return undefined;
    }
    const { connectionStore, services } = appData;
    return startSyncScheduler(account.syncEngine, connectionStore, services.appActivity);
  }, [account, appData]);

  return <AppDataContext value={appData}>{children}</AppDataContext>;
}
