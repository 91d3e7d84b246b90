import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../hooks/useCurrentTime';
import { addLocalDays, type LocalDay } from '../../utils/localDays';
import { FilterChip } from '../common/FilterChip';
import { DateField } from '../dates/DateField';

interface FollowUpFieldProps {
  value: LocalDay | null;
  onChange: (followUpOn: LocalDay | null) => void;
}

export function FollowUpField({ value, onChange }: FollowUpFieldProps): ReactElement {
  const { t } = useTranslation('leads');
  const today = useToday();
  const shortcuts = [
    { label: t('followUp.tomorrow'), day: addLocalDays(today, 1) },
    { label: t('followUp.nextWeek'), day: addLocalDays(today, 7) },
  ];

  return (
    <View className="gap-2">
      <DateField
        label={t('followUp.label')}
        placeholder={t('followUp.placeholder')}
        value={value}
        minimumDay={today}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <View className="flex-row flex-wrap gap-2">
        {shortcuts.map(({ label, day }) => (
          <FilterChip
            key={day}
            label={label}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </View>
    </View>
  );
}
