import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadList, LeadStatusFilter } from '../../hooks/leads/useLeadList';
import { LEAD_STATUSES } from '../../utils/leads/leadFormSchema';
import { ChipRow } from '../common/ChipRow';
import { FilterChip } from '../common/FilterChip';

const STATUS_FILTERS: LeadStatusFilter[] = ['all', ...LEAD_STATUSES];

interface LeadStatusChipsProps {
  value: LeadStatusFilter;
  counts: LeadList['statusCounts'];
  onChange: (value: LeadStatusFilter) => void;
}

export function LeadStatusChips({ value, counts, onChange }: LeadStatusChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {STATUS_FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          role="radio"
          label={filter === 'all' ? t('all') : t(`leadStatus.${filter}`)}
          count={counts[filter] ?? 0}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
