import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatLocalDay } from '../../utils/dateFormat';
import { getFollowUpState, type FollowUpState } from '../../utils/leads/followUps';
import type { LocalDay } from '../../utils/localDays';
import { StatusPill } from '../common/StatusPill';
import type { Tone } from '../common/tones';

const STATE_TONES: Record<FollowUpState, Tone> = {
  overdue: 'error',
  due: 'warning',
  upcoming: 'neutral',
};

interface FollowUpPillProps {
  followUpOn: LocalDay;
  today: LocalDay;
}

export function FollowUpPill({ followUpOn, today }: FollowUpPillProps): ReactElement {
  const { t } = useTranslation('leads');
  const locale = useFormatLocale();
  const state = getFollowUpState(followUpOn, today);
  const label = t(`followUp.${state}`, { day: formatLocalDay(followUpOn, today, locale) });
  return <StatusPill label={label} tone={STATE_TONES[state]} icon="alarm-outline" />;
}
