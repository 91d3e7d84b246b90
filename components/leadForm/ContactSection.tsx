import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeadFormValues } from '../../utils/leads/leadFormSchema';
import { FormTextField } from '../common/FormTextField';
import { Section } from '../common/Section';
import { DuplicateLeadNotice } from './DuplicateLeadNotice';

interface ContactSectionProps {
  form: UseFormReturn<LeadFormValues>;
  leadId: string | undefined;
}

/** Autofill is off, because it would offer the agent's own details. */
export function ContactSection({ form, leadId }: ContactSectionProps): ReactElement {
  const { t } = useTranslation('leads');
  const { control, setFocus } = form;

  return (
    <Section title={t('form.contactSection')}>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        isRequired
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('form.contactHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <DuplicateLeadNotice control={control} name="phone" leadId={leadId} />
      <FormTextField
        control={control}
        name="email"
        dependentFields={['phone']}
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <DuplicateLeadNotice control={control} name="email" leadId={leadId} />
    </Section>
  );
}
