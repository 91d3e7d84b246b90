import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { showFailureToast } from '../services/toast';
import { findBlockingRefusal, isRefused, type Operation } from '../utils/outbox/operations';
import { useAccount, useCacheState } from './useAppData';

interface UnsyncedChanges {
  /** The refused operations first, each group oldest first. */
  operations: Operation[];
  retryOperation: (operation: Operation) => void;
  discardOperation: (operation: Operation) => void;
}

export function useUnsyncedChanges(): UnsyncedChanges {
  const { outbox } = useAccount();
  const operations = useCacheState((state) => state.operations);
  return useMemo(
    () => ({
      operations: sortBy(operations, (operation) => !isRefused(operation)),
      retryOperation: ({ id }) => void outbox.retryOperation(id).catch(showFailureToast),
      discardOperation: ({ id }) => void outbox.discardOperation(id).catch(showFailureToast),
    }),
    [operations, outbox]
  );
}

/** Whether the record's edits wait for a refused operation, and not only for a connection. */
export function useIsRecordBlocked(recordId: string): boolean {
  return useCacheState((state) => findBlockingRefusal(state.operations, recordId) !== undefined);
}
