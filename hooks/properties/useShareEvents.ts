import { useEffect } from 'react';

import { ApiError } from '../../services/api/apiError';
import { useAccount } from '../useAppData';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';
import { useValueStorage } from '../useStoredValue';

const QUEUED_SHARES_KEY = 'queuedShares';

interface QueuedShare {
  /** The server counts an id once, so a share whose response was lost can be sent again. */
  id: string;
  propertyId: string;
}

interface ShareEvents {
  recordShare: (propertyId: string) => Promise<void>;
  sendQueuedShares: () => Promise<void>;
}

/** Counts shares in the statistics. They wait on disk until the server has answered. */
export function useShareEvents(): ShareEvents {
  const { api } = useAccount();
  const { createUuid } = useServices();
  const { getValue, saveValue } = useValueStorage();

  function getQueuedShares(): QueuedShare[] {
    return getValue<QueuedShare[]>(QUEUED_SHARES_KEY) ?? [];
  }

  /** Resolves to false if the share must stay queued. A deleted property has nothing to count. */
  async function trySendShare(share: QueuedShare): Promise<boolean> {
    try {
      await api.recordStatEvent({ body: { ...share, type: 'share', source: 'app' } });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return error.code === 'not_found';
    }
  }

  const sendQueuedShares = useStableCallback(async () => {
    for (const share of getQueuedShares()) {
      if (!(await trySendShare(share))) return;
      const remainingShares = getQueuedShares().filter(({ id }) => id !== share.id);
      await saveValue(QUEUED_SHARES_KEY, remainingShares);
    }
  });

  const recordShare = useStableCallback(async (propertyId: string) => {
    await saveValue(QUEUED_SHARES_KEY, [...getQueuedShares(), { id: createUuid(), propertyId }]);
    await sendQueuedShares();
  });

  return { recordShare, sendQueuedShares };
}

/** Sends the queued shares after each sync cycle. Call it once while an agent is signed in. */
export function useShareEventDelivery(): void {
  const { syncEngine } = useAccount();
  const { crashReporter } = useServices();
  const { sendQueuedShares } = useShareEvents();
  useEffect(
    () => syncEngine.subscribe(() => sendQueuedShares().catch(crashReporter.reportError)),
    [crashReporter, sendQueuedShares, syncEngine]
  );
}
