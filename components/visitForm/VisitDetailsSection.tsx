import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { MAX_NOTES_LENGTH } from '../../utils/leads/leadFormSchema';
import { VISIT_STATUSES } from '../../utils/visits/visitFormSchema';
import { ChipSelectField } from '../common/ChipSelectField';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';

export function VisitDetailsSection({ control }: { control: VisitFormControl }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { field: statusField } = useController({ control, name: 'status' });

  return (
    <Section title={t('form.detailsSection')}>
      <ChipSelectField
        label={t('form.status')}
        options={VISIT_STATUSES.map((value) => ({
          value,
          label: t(`common:visitStatus.${value}`),
        }))}
        value={statusField.value}
        onChange={statusField.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        multiline
        characterLimit={MAX_NOTES_LENGTH}
      />
    </Section>
  );
}
