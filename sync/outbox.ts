import type { DeviceServices } from '../services/device/deviceServices';
import type { AccountCache, CacheState } from '../stores/accountCache';
import { getRecordName, isRefused, type Operation } from '../utils/outbox/operations';
import {
  clearRefusal,
  planDiscard,
  planEnqueue,
  type OutboxChanges,
} from '../utils/outbox/outboxChanges';
import type { SyncEngine } from './syncEngine';
import { selectSyncState } from './syncState';

type Edit = Pick<Operation, 'kind' | 'recordType' | 'recordId' | 'fields'>;

/** Queues edits for the server. Each method resolves once its change is on disk. */
export class Outbox {
  constructor(
    private readonly cache: AccountCache,
    private readonly syncEngine: SyncEngine,
    private readonly device: Pick<DeviceServices, 'createUuid' | 'getCurrentTime'>
  ) {}

  enqueueEdit(edit: Edit): Promise<void> {
    return this.commitAndSync((state) =>
      planEnqueue(state.operations, this.buildOperation(edit, state))
    );
  }

  retryOperation(operationId: string): Promise<void> {
    return this.commitAndSync((state) => {
      const operation = findRefusedOperation(state, operationId);
      return operation ? { savedOperations: [clearRefusal(operation)] } : {};
    });
  }

  discardOperation(operationId: string): Promise<void> {
    return this.commitAndSync((state) => {
      const operation = findRefusedOperation(state, operationId);
      return operation ? planDiscard(state.operations, operation) : {};
    });
  }

  private async commitAndSync(getChanges: (state: CacheState) => OutboxChanges): Promise<void> {
    await this.cache.commit(getChanges);
    void this.syncEngine.sync();
  }

  private buildOperation(edit: Edit, state: CacheState): Operation {
    const record = state.records[edit.recordType].get(edit.recordId);
    const clockOffsetMs = selectSyncState(state)?.clockOffsetMs ?? 0;
    const serverTimeMs = this.device.getCurrentTime().getTime() + clockOffsetMs;
    // An edit must win over the values that the agent saw, even if the clock has moved back.
    // The displayed updatedAt includes the record's queued edits.
    const earliestTimeMs = record ? Date.parse(record.updatedAt) + 1 : 0;
    return {
      ...edit,
      id: this.device.createUuid(),
      recordName: getRecordName({ ...record, ...edit.fields }, state.records),
      editedAt: new Date(Math.max(serverTimeMs, earliestTimeMs)).toISOString(),
      internalErrorCount: 0,
      refusal: null,
    };
  }
}

/** Only a refused operation can be changed, because any other may be in flight. */
function findRefusedOperation(state: CacheState, operationId: string): Operation | undefined {
  return state.operations.filter(isRefused).find(({ id }) => id === operationId);
}
