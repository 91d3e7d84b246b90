import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_LENGTH, type LeadFormValues } from '../../utils/leads/leadFormSchema';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import { FollowUpField } from '../leads/FollowUpField';
import { LeadStatusField } from '../leads/LeadStatusField';

interface ProgressSectionProps {
  control: Control<LeadFormValues>;
  shouldFocusNotes: boolean;
}

export function ProgressSection({ control, shouldFocusNotes }: ProgressSectionProps): ReactElement {
  const { t } = useTranslation('leads');
  const { field: status } = useController({ control, name: 'status' });
  const { field: followUpOn } = useController({ control, name: 'followUpOn' });

  return (
    <Section title={t('form.progressSection')}>
      <LeadStatusField value={status.value} onChange={status.onChange} />
      <FollowUpField value={followUpOn.value} onChange={followUpOn.onChange} />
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
