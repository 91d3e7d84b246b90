import { RequestError, isTransientError } from '../services/api/requestError';
import type { Client } from '../services/api/generated/client';
import { sendOperation } from '../services/api/syncRequests';
import type { AccountCache } from '../stores/accountCache';
import { findSendableOperation, type Operation } from '../utils/outbox/operations';
import type { SyncedRecord } from '../utils/records';

const MAX_INTERNAL_ERROR_COUNT = 5;

export interface PushContext {
  client: Client;
  cache: AccountCache;
  onPlanLimit: (message: string) => void;
}

/** Sends the outbox in order. Rejects at the first failure that a later cycle must retry. */
export async function pushOperations(context: PushContext): Promise<void> {
  let operation = findSendableOperation(context.cache.getState().operations);
  while (operation) {
    await pushOperation(context, operation);
    operation = findSendableOperation(context.cache.getState().operations);
  }
}

async function pushOperation(context: PushContext, operation: Operation): Promise<void> {
  try {
    await completeOperation(context, operation, await sendOperation(context.client, operation));
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    await handleFailure(context, operation, error);
  }
}

async function handleFailure(
  context: PushContext,
  operation: Operation,
  error: RequestError
): Promise<void> {
  if (error.status === 500) {
    return countInternalError(context, operation, error);
  }
  if (isTransientError(error) || error.status === 401) {
    throw error;
  }
  // A deletion supersedes any other operation on its record.
  if (error.code === 'record_deleted' || (error.status === 404 && operation.kind === 'delete')) {
    return completeOperation(context, operation, null);
  }
  await refuseOperation(context, operation, error);
  if (error.status === 402) {
    context.onPlanLimit(error.message);
  }
}

/** An operation that keeps crashing the server must not block the rest of the outbox. */
async function countInternalError(
  context: PushContext,
  operation: Operation,
  error: RequestError
): Promise<void> {
  const internalErrorCount = operation.internalErrorCount + 1;
  if (internalErrorCount >= MAX_INTERNAL_ERROR_COUNT) {
    return refuseOperation(context, operation, error);
  }
  await context.cache.commit(() => ({ savedOperations: [{ ...operation, internalErrorCount }] }));
  throw error;
}

function completeOperation(
  { cache }: PushContext,
  { id, recordType, recordId }: Operation,
  record: SyncedRecord | null
): Promise<void> {
  return cache.commit(() => ({
    recordWrites: [{ recordType, id: recordId, record }],
    removedOperationIds: [id],
  }));
}

function refuseOperation(
  { cache }: PushContext,
  operation: Operation,
  { status, code, message, fieldErrors }: RequestError
): Promise<void> {
  const refusal = { status, code, message, fieldErrors };
  return cache.commit(() => ({ savedOperations: [{ ...operation, refusal }] }));
}
