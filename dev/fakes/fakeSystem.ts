import type {
  AppActivity,
  Connectivity,
  CrashReporter,
  TokenStorage,
} from '../../services/device/deviceServices';
import { createListenerSet } from './listenerSet';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;

  return {
    readToken: () => Promise.resolve(storedToken),
    saveToken(token) {
      storedToken = token;
      return Promise.resolve();
    },
    deleteToken() {
      storedToken = null;
      return Promise.resolve();
    },
  };
}

export interface FakeConnectivity extends Connectivity {
  setConnected: (isConnected: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = createListenerSet<boolean>();
  let isCurrentlyConnected = true;

  return {
    subscribe(listener) {
      listener(isCurrentlyConnected);
      return listeners.subscribe(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      listeners.notifyListeners(isConnected);
    },
  };
}

export interface FakeAppActivity extends AppActivity {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppActivity(): FakeAppActivity {
  const { subscribe, notifyListeners } = createListenerSet<boolean>();
  return { subscribe, setForeground: notifyListeners };
}

export interface FakeCrashReporter extends CrashReporter {
  agentId: string | null;
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    agentId: null,
    reportedErrors: [],
    setAgentId(agentId) {
      reporter.agentId = agentId;
    },
    reportError(error) {
      reporter.reportedErrors.push(error);
    },
  };
  return reporter;
}
