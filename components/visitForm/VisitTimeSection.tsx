import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useCurrentTime';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { combineDayAndTime, getLocalDay } from '../../utils/localDays';
import { FieldPair } from '../common/FieldPair';
import { Section } from '../common/Section';
import { DateField } from '../dates/DateField';
import { TimeField } from '../dates/TimeField';
import { VisitDurationField } from './VisitDurationField';

interface VisitTimeSectionProps {
  control: VisitFormControl;
  /** Undefined for a new visit. */
  visitId: string | undefined;
}

export function VisitTimeSection({ control, visitId }: VisitTimeSectionProps): ReactElement {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'startAt' });
  const start = new Date(field.value);
  const startDay = getLocalDay(start);

  return (
    <Section title={t('form.timeSection')}>
      <FieldPair>
        <DateField
          label={t('form.date')}
          isRequired
          value={startDay}
          minimumDay={visitId ? undefined : today}
          onChange={(day) => field.onChange(combineDayAndTime(day, start).toISOString())}
        />
        <TimeField
          label={t('form.time')}
          isRequired
          value={start}
          error={fieldState.error?.message}
          onChange={(time) => field.onChange(combineDayAndTime(startDay, time).toISOString())}
        />
      </FieldPair>
      <VisitDurationField control={control} startAt={field.value} />
    </Section>
  );
}
