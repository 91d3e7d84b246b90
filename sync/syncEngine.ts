import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { RequestError, convertToRequestError } from '../services/api/requestError';
import type { CrashReporter, Unsubscribe } from '../services/device/deviceServices';
import { findBlockingRefusal, getRecordOperations } from '../utils/outbox/operations';
import { pullChanges, type PullContext } from './pull';
import { pushOperations, type PushContext } from './push';
import { PLAN_LIMITS_KEY } from './syncState';

type SyncContext = PushContext & PullContext & { crashReporter: CrashReporter };

/** The cycle's first error, or null if it succeeded. */
type CycleResult = RequestError | null;

/** Runs one account's sync cycles, one at a time. */
export class SyncEngine {
  readonly lastCycleStore = createStore<{ error: CycleResult }>(() => ({ error: null }));
  private readonly mutex = new Mutex();
  private queuedCycle: Promise<CycleResult> | null = null;
  private arePlanLimitsLoaded = false;

  constructor(private readonly context: SyncContext) {}

  /**
   * Resolves after a cycle that starts later than this call, and never rejects. Calls made during
   * a cycle share the next one.
   */
  sync(): Promise<CycleResult> {
    this.queuedCycle ??= this.mutex.runExclusive(() => {
      this.queuedCycle = null;
      return this.runCycle();
    });
    return this.queuedCycle;
  }

  /** Runs a cycle, and rejects with RequestError if the record's queued edits were not all applied. */
  async pushRecordEdits(recordId: string): Promise<void> {
    const error = await this.sync();
    const { operations } = this.context.cache.getState();
    const refusal = findBlockingRefusal(operations, recordId);
    if (refusal) {
      throw new RequestError(refusal);
    }
    if (error && getRecordOperations(operations, recordId).length > 0) {
      throw error;
    }
  }

  runBetweenCycles(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(task);
  }

  /** Calls `listener` after each cycle. */
  subscribe(listener: (error: CycleResult) => void): Unsubscribe {
    return this.lastCycleStore.subscribe(({ error }) => listener(error));
  }

  private async runCycle(): Promise<CycleResult> {
    const pushError = await this.runStep(() => pushOperations(this.context));
    const pullError = await this.runStep(async () => {
      await pullChanges(this.context);
      await this.loadPlanLimits();
    });
    const error = pushError ?? pullError;
    this.lastCycleStore.setState({ error });
    return error;
  }

  private async runStep(step: () => Promise<void>): Promise<CycleResult> {
    const { cache, crashReporter } = this.context;
    try {
      cache.assertOpen();
      await step();
      return null;
    } catch (error) {
      // The API client reports its own failures, and the end of a session is not a fault.
      if (!(error instanceof RequestError) && !cache.isClosed) {
        crashReporter.reportError(error);
      }
      return convertToRequestError(error);
    }
  }

  /** Once per launch, so that the checks before a form work without opening the Plan screen. */
  private async loadPlanLimits(): Promise<void> {
    if (!this.arePlanLimitsLoaded) {
      const { data } = await this.context.api.listPlanLimits();
      await this.context.cache.saveValue(PLAN_LIMITS_KEY, data);
      this.arePlanLimitsLoaded = true;
    }
  }
}
