import times from 'lodash/times';
import type { ReactElement } from 'react';

import { LoadingSkeleton } from '../common/LoadingSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';

const ROW_COUNT = 5;

export function LeadListSkeleton(): ReactElement {
  return (
    <LoadingSkeleton className="gap-3 px-6">
      <SkeletonBlock className="h-12 rounded-2xl" />
      {times(ROW_COUNT, (index) => (
        <SkeletonBlock key={index} className="h-20 rounded-2xl" />
      ))}
    </LoadingSkeleton>
  );
}
