import { createApiClientFactory } from '../services/api/apiClient';
import { DoorfolioApi } from '../services/api/generated';
import type { AppServices } from '../services/appServices';
import { LocalDatabase } from '../services/database/localDatabase';
import { createConnectionStore, type ConnectionStore } from '../stores/connectionStore';
import { createUpgradePromptStore, type UpgradePromptStore } from '../stores/upgradePromptStore';
import { Session } from './session';

/** The state of one App instance. Nothing is global, so a test can run several devices. */
export interface AppData {
  services: AppServices;
  /** Sends no token. */
  anonymousApi: DoorfolioApi;
  session: Session;
  connectionStore: ConnectionStore;
  upgradePromptStore: UpgradePromptStore;
}

export function createAppData(services: AppServices): AppData {
  const connectionStore = createConnectionStore();
  const upgradePromptStore = createUpgradePromptStore();
  const createApiClient = createApiClientFactory({
    baseUrl: services.apiBaseUrl,
    crashReporter: services.crashReporter,
    getConnection: connectionStore.getState,
    onReachabilityChange: (isServerReachable) => connectionStore.setState({ isServerReachable }),
    onTokenRejected: (token) => session.expireToken(token),
  });
  const anonymousApi = new DoorfolioApi({ client: createApiClient() });
  const session = new Session(anonymousApi, {
    device: services,
    database: new LocalDatabase(services.database),
    createApiClient,
    onPlanLimit: upgradePromptStore.getState().show,
  });
  // The prompt belongs to the session that opened it.
  session.store.subscribe(upgradePromptStore.getState().dismiss);
  return { services, anonymousApi, session, connectionStore, upgradePromptStore };
}

/** Follows the network state and restores the session. Returns the function that stops both. */
export function startAppData({ services, session, connectionStore }: AppData): () => void {
  const unsubscribe = services.connectivity.subscribe((isConnected) =>
    connectionStore.setState({ isConnected })
  );
  void session.restore();
  return () => {
    unsubscribe();
    void session.close();
  };
}
