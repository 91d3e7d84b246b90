import type { ReactElement } from 'react';

import { useIsFirstSyncPending } from '../../hooks/useRecords';
import { LoadingSkeleton } from '../common/LoadingSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';

interface PropertyListPlaceholderProps {
  /** The height and radius of one list item. */
  skeletonClassName: string;
  /** The empty state, shown once the first sync has finished. */
  children: ReactElement;
}

export function PropertyListPlaceholder({
  skeletonClassName,
  children,
}: PropertyListPlaceholderProps): ReactElement {
  const isFirstSyncPending = useIsFirstSyncPending();
  if (!isFirstSyncPending) return children;
  return (
    <LoadingSkeleton className="gap-4 px-6">
      <SkeletonBlock className={skeletonClassName} />
      <SkeletonBlock className={skeletonClassName} />
      <SkeletonBlock className={skeletonClassName} />
    </LoadingSkeleton>
  );
}
