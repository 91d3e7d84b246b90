import { useMemo } from 'react';

import { findMatchingProperties, type Match } from '../../utils/leads/matching';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Lead } from '../../utils/records';
import { useAgent, useRecords } from '../useRecords';

export function useMatchingProperties(lead: Lead): Match[] {
  const { currency } = useAgent();
  const properties = useRecords('property');
  return useMemo(
    () => findMatchingProperties(lead, sortNewestFirst(properties), currency),
    [lead, properties, currency]
  );
}
