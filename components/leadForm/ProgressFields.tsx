import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_LENGTH, type LeadFormValues } from '../../utils/leads/leadFormSchema';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import { FollowUpField } from '../leads/FollowUpField';
import { LeadStatusField } from '../leads/LeadStatusField';

interface ProgressFieldsProps {
  control: Control<LeadFormValues>;
  shouldFocusNotes: boolean;
}

export function ProgressFields({ control, shouldFocusNotes }: ProgressFieldsProps): ReactElement {
  const { t } = useTranslation('leads');

  return (
    <Section title={t('form.progressSection')}>
      <Controller
        control={control}
        name="status"
        render={({ field }) => <LeadStatusField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="followUpOn"
        render={({ field }) => <FollowUpField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        multiline
        characterLimit={MAX_NOTES_LENGTH}
        autoFocus={shouldFocusNotes}
      />
    </Section>
  );
}
