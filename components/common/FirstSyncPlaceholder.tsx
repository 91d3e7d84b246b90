import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsFirstSyncPending } from '../../hooks/useRecords';
import { usePullToRefresh, useSyncErrorMessage } from '../../hooks/useSync';
import { ErrorStateView } from './ErrorStateView';
import { LoadingSkeleton } from './LoadingSkeleton';
import { Notice } from './Notice';
import { SkeletonBlock } from './SkeletonBlock';

const SKELETON_COUNT = 4;

interface FirstSyncPlaceholderProps {
  /** The height and radius of one list item. */
  skeletonClassName: string;
  /** For a list that shares its screen: a failure shows as a notice. */
  isCompact?: boolean;
  /** The empty state, shown once the first sync has finished. */
  children: ReactElement;
}

/** Stands in for a list with no records: they are loading, failed to load, or do not exist. */
export function FirstSyncPlaceholder({
  skeletonClassName,
  isCompact = false,
  children,
}: FirstSyncPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isFirstSyncPending = useIsFirstSyncPending();
  const errorMessage = useSyncErrorMessage();
  const { isRefreshing, refresh } = usePullToRefresh();

  if (!isFirstSyncPending) return children;
  if (errorMessage !== null && !isRefreshing) {
    return isCompact ? (
      <Notice
        tone="error"
        message={errorMessage}
        action={{ label: t('actions.retry'), onPress: refresh }}
        className="mx-6"
      />
    ) : (
      <ErrorStateView message={errorMessage} onRetry={refresh} />
    );
  }

  return (
    <LoadingSkeleton className="gap-3 px-6">
      {times(SKELETON_COUNT, (index) => (
        <SkeletonBlock key={index} className={skeletonClassName} />
      ))}
    </LoadingSkeleton>
  );
}
