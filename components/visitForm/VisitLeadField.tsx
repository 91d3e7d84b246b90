import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAgent, useRecord, useRecords } from '../../hooks/useRecords';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { searchLeads } from '../../utils/leads/leadSearch';
import { formatPhone } from '../../utils/phone';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Lead } from '../../utils/records';
import { Avatar } from '../common/Avatar';
import type { PickerSource } from '../common/PickerList';
import { PickerSheet } from '../common/PickerSheet';
import { SelectField } from '../common/SelectField';

/** Not a PickerField, which would format every lead's phone to find the selected option. */
export function VisitLeadField({ control }: { control: VisitFormControl }): ReactElement {
  const { t } = useTranslation('calendar');
  const { field } = useController({ control, name: 'leadId' });
  const selectedLead = useRecord('lead', field.value);
  const pickerSource = useLeadPickerSource();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <SelectField
        label={t('form.lead')}
        placeholder={t('form.leadPlaceholder')}
        icon="person-outline"
        valueText={selectedLead?.name ?? null}
        onPress={() => setIsPickerVisible(true)}
        onClear={() => field.onChange(null)}
      />
      <PickerSheet
        {...pickerSource}
        title={t('form.lead')}
        emptyMessage={t('form.noLeads')}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedKey={field.value}
        onSelect={(lead) => field.onChange(lead.id)}
      />
    </>
  );
}

function useLeadPickerSource(): PickerSource<Lead> {
  const leads = useRecords('lead');
  const { countryCode } = useAgent();

  return useMemo(
    () => ({
      items: sortNewestFirst(leads),
      searchItems: (items, query) => searchLeads(items, query, countryCode),
      getOption: ({ id, name, phone, email }) => ({
        key: id,
        label: name,
        description: phone ? formatPhone(phone, countryCode) : (email ?? undefined),
        leading: <Avatar name={name} size={44} />,
      }),
    }),
    [leads, countryCode]
  );
}
