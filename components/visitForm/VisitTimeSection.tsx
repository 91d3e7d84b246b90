import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../hooks/useCurrentTime';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { combineDayAndTime, getLocalDay } from '../../utils/localDays';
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
      <View className="flex-row flex-wrap gap-4">
        <DateField
          label={t('form.date')}
          isRequired
          value={startDay}
          minimumDay={visitId ? undefined : today}
          onChange={(day) => field.onChange(combineDayAndTime(day, start).toISOString())}
          className="grow basis-44"
        />
        <TimeField
          label={t('form.time')}
          isRequired
          value={start}
          error={fieldState.error?.message}
          onChange={(time) => field.onChange(combineDayAndTime(startDay, time).toISOString())}
          className="grow basis-36"
        />
      </View>
      <VisitDurationField control={control} startAt={field.value} />
    </Section>
  );
}
