import omit from 'lodash/omit';

import {
  getRecordOperations,
  getReferencedIds,
  isRefused,
  mergeFields,
  type Operation,
  type OperationFields,
} from './operations';

/** The PATCH fields that a POST body does not accept. */
const UPDATE_ONLY_FIELDS: Partial<Record<Operation['recordType'], string[]>> = {
  property: ['status', 'photoOrder'],
  shortlist: ['isRevoked'],
};

export interface OutboxChanges {
  /** A known id keeps its position in the queue; a new id is appended. */
  savedOperations?: Operation[];
  removedOperationIds?: string[];
}

export function applyOutboxChanges(
  operations: readonly Operation[],
  { savedOperations = [], removedOperationIds = [] }: OutboxChanges
): readonly Operation[] {
  if (savedOperations.length === 0 && removedOperationIds.length === 0) {
    return operations;
  }
  const operationsById = new Map(
    [...operations, ...savedOperations].map((operation) => [operation.id, operation])
  );
  removedOperationIds.forEach((id) => operationsById.delete(id));
  return [...operationsById.values()];
}

export function clearRefusal(operation: Operation): Operation {
  return { ...operation, refusal: null, internalErrorCount: 0 };
}

/**
 * Appends `operation`. Behind a refused operation it would wait forever, so it then replaces the
 * record's queued operations and takes over their fields.
 */
export function planEnqueue(operations: readonly Operation[], operation: Operation): OutboxChanges {
  const queuedOperations = getRecordOperations(operations, operation.recordId);
  if (!queuedOperations.some(isRefused)) {
    const isEmptyUpdate = operation.kind === 'update' && Object.keys(operation.fields).length === 0;
    return isEmptyUpdate ? {} : { savedOperations: [operation] };
  }
  if (operation.kind === 'delete') {
    return {
      removedOperationIds: getIds(queuedOperations),
      savedOperations: [...dropReferences(operations, operation.recordId), operation],
    };
  }
  return planCorrection(queuedOperations, operation);
}

/** Discarding a create also discards the record's later edits and the references to it. */
export function planDiscard(operations: readonly Operation[], operation: Operation): OutboxChanges {
  if (operation.kind !== 'create') {
    return { removedOperationIds: [operation.id] };
  }
  return {
    removedOperationIds: getIds(getRecordOperations(operations, operation.recordId)),
    savedOperations: dropReferences(operations, operation.recordId),
  };
}

function planCorrection(queuedOperations: Operation[], correction: Operation): OutboxChanges {
  const queuedUpdates = queuedOperations.filter(({ kind }) => kind === 'update');
  const fields = [...queuedUpdates, correction]
    .map((operation) => operation.fields)
    .reduce((merged, changes) => mergeFields(merged, changes));
  // The update still follows a corrected create: if an earlier attempt was committed and its
  // response lost, the server treats the create as a replay and ignores its fields.
  const correctedCreates = queuedOperations
    .filter(({ kind }) => kind === 'create')
    .map((create) => correctCreate(create, fields));
  return {
    removedOperationIds: getIds(queuedUpdates),
    savedOperations: [...correctedCreates, { ...correction, fields }],
  };
}

function correctCreate(create: Operation, fields: OperationFields): Operation {
  const createFields = omit(fields, UPDATE_ONLY_FIELDS[create.recordType] ?? []);
  return { ...clearRefusal(create), fields: mergeFields(create.fields, createFields) };
}

/**
 * Removes the optional references to `recordId`. The server refuses an operation whose required
 * reference is unknown, so that one appears under "Not synced" for the agent to decide.
 */
function dropReferences(operations: readonly Operation[], recordId: string): Operation[] {
  return operations
    .filter((operation) => getReferencedIds(operation).includes(recordId))
    .map((operation) => {
      const fields = { ...operation.fields };
      if (fields.propertyIds) {
        fields.propertyIds = fields.propertyIds.filter((id) => id !== recordId);
      }
      if (operation.recordType === 'visit' && fields.leadId === recordId) {
        fields.leadId = null;
      }
      return { ...operation, fields };
    });
}

function getIds(operations: Operation[]): string[] {
  return operations.map(({ id }) => id);
}
