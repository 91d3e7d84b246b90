import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lead } from '../../utils/records';
import { StatusPill } from '../common/StatusPill';
import type { Tone } from '../common/tones';

const STATUS_TONES: Record<Lead['status'], Tone> = {
  new: 'primary',
  contacted: 'neutral',
  visiting: 'warning',
  negotiating: 'warning',
  won: 'success',
  lost: 'error',
};

export function LeadStatusPill({ status }: { status: Lead['status'] }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`leadStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
