import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEAD_STATUSES } from '../../utils/leads/leadFormSchema';
import type { Lead } from '../../utils/records';
import { ChipSelectField } from '../common/ChipSelectField';

interface LeadStatusFieldProps {
  value: Lead['status'];
  onChange: (status: Lead['status']) => void;
}

export function LeadStatusField(props: LeadStatusFieldProps): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const options = LEAD_STATUSES.map((value) => ({ value, label: t(`common:leadStatus.${value}`) }));
  return <ChipSelectField {...props} label={t('fields.status')} options={options} />;
}
