import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Property } from '../../utils/records';
import { StatusPill } from '../common/StatusPill';

const STATUS_TONES = { active: 'success', inactive: 'neutral', draft: 'warning' } as const;

export function PropertyStatusPill({ status }: Pick<Property, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`propertyStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
