import { useState } from 'react';

import {
  RequestError,
  convertToRequestError,
  createOfflineError,
} from '../services/api/requestError';
import { useAppData } from './useAppData';
import { useExclusiveAction } from './useExclusiveAction';

export interface OnlineAction<Arguments extends unknown[]> {
  /** Resolves to whether the action succeeded. A call made while it runs is ignored. */
  run: (...args: Arguments) => Promise<boolean | undefined>;
  isRunning: boolean;
  /** The last run's failure. A plan limit opens the Upgrade prompt instead. */
  error: RequestError | null;
}

/** Wraps an action that needs a connection and is never queued, such as signing in. */
export function useOnlineAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  { onError }: { onError?: (error: RequestError) => void } = {}
): OnlineAction<Arguments> {
  const { services, connectionStore, upgradePromptStore } = useAppData();
  const [error, setError] = useState<RequestError | null>(null);

  function handleFailure(cause: unknown): void {
    if (!(cause instanceof RequestError)) {
      services.crashReporter.reportError(cause);
    }
    const requestError = convertToRequestError(cause);
    if (requestError.status === 402) {
      upgradePromptStore.getState().show(requestError.message);
    } else {
      setError(requestError);
      onError?.(requestError);
    }
  }

  const { run, isRunning } = useExclusiveAction(async (...args: Arguments) => {
    setError(null);
    try {
      if (!connectionStore.getState().isConnected) {
        throw createOfflineError();
      }
      await action(...args);
      return true;
    } catch (cause) {
      handleFailure(cause);
      return false;
    }
  });

  return { run, isRunning, error };
}
