import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getChangedFields } from '../../utils/changedFields';
import { createLeadFormSchema, type LeadFormValues } from '../../utils/leads/leadFormSchema';
import {
  buildLeadFormValues,
  EMPTY_LEAD_FORM_VALUES,
  parseLeadFields,
} from '../../utils/leads/leadFormValues';
import { useFormatLocale } from '../useFormatLocale';
import { useAgent, useRecord, useRecordActions } from '../useRecords';

interface LeadForm {
  form: UseFormReturn<LeadFormValues>;
  /** True if a sync deleted the lead while the form was open. Saving then creates a new lead. */
  isLeadDeleted: boolean;
  /** Resolves to the id of the saved lead. */
  saveLead: (values: LeadFormValues) => Promise<string>;
}

export function useLeadForm(leadId: string | undefined): LeadForm {
  const agent = useAgent();
  const locale = useFormatLocale();
  const lead = useRecord('lead', leadId);
  const { createRecord, updateRecord } = useRecordActions();

  const [initialValues] = useState(() =>
    lead ? buildLeadFormValues(lead, agent.countryCode, locale) : EMPTY_LEAD_FORM_VALUES
  );
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createLeadFormSchema(initialValues, agent)),
  });

  async function saveLead(values: LeadFormValues): Promise<string> {
    const fields = parseLeadFields(values, agent);
    if (!lead) {
      const createdLead = await createRecord('lead', fields);
      return createdLead.id;
    }
    const changes = getChangedFields(parseLeadFields(initialValues, agent), fields);
    await updateRecord('lead', lead.id, changes);
    return lead.id;
  }

  return { form, isLeadDeleted: leadId !== undefined && !lead, saveLead };
}
