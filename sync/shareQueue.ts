import { RequestError } from '../services/api/requestError';
import type { DoorfolioApi } from '../services/api/generated';
import type { DeviceServices } from '../services/device/deviceServices';
import { selectValue, type AccountCache, type CacheState } from '../stores/accountCache';
import type { SyncEngine } from './syncEngine';

const QUEUED_SHARES_KEY = 'queuedShares';

interface QueuedShare {
  /** The server counts an id once, so a share whose response was lost can be sent again. */
  id: string;
  propertyId: string;
}

interface ShareContext {
  api: DoorfolioApi;
  cache: AccountCache;
  syncEngine: SyncEngine;
  device: Pick<DeviceServices, 'createUuid' | 'crashReporter'>;
}

/** Counts shares in the statistics. One that cannot be sent is retried after each sync cycle. */
export class ShareQueue {
  constructor(private readonly context: ShareContext) {
    const { syncEngine, device } = context;
    syncEngine.subscribe(() => this.sendShares().catch(device.crashReporter.reportError));
  }

  async recordShare(propertyId: string): Promise<void> {
    const id = this.context.device.createUuid();
    await this.updateQueue((shares) => [...shares, { id, propertyId }]);
    await this.sendShares();
  }

  private async sendShares(): Promise<void> {
    const { cache } = this.context;
    for (const share of selectQueuedShares(cache.getState())) {
      const isSettled = await this.trySendShare(share);
      if (!isSettled || cache.isClosed) return;
      await this.updateQueue((shares) => shares.filter(({ id }) => id !== share.id));
    }
  }

  /** Resolves to false if the share must stay queued. A deleted property has nothing to count. */
  private async trySendShare(share: QueuedShare): Promise<boolean> {
    try {
      await this.context.api.recordStatEvent({ body: { ...share, type: 'share', source: 'app' } });
      return true;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      return error.code === 'not_found';
    }
  }

  private updateQueue(update: (shares: QueuedShare[]) => QueuedShare[]): Promise<void> {
    return this.context.cache.commit((state) => ({
      values: { [QUEUED_SHARES_KEY]: update(selectQueuedShares(state)) },
    }));
  }
}

function selectQueuedShares(state: CacheState): QueuedShare[] {
  return selectValue<QueuedShare[]>(state, QUEUED_SHARES_KEY) ?? [];
}
