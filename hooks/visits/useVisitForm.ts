import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { getChangedFields } from '../../utils/changedFields';
import type { Visit } from '../../utils/records';
import {
  buildNewVisitFormValues,
  buildVisitFormValues,
  createVisitFormSchema,
  type VisitFields,
  type VisitFormDefaults,
  type VisitFormValues,
} from '../../utils/visits/visitFormSchema';
import { useRecordActions } from '../useRecords';
import { useServices } from '../useServices';

export type VisitFormControl = Control<VisitFormValues, unknown, VisitFields>;

interface VisitForm {
  form: UseFormReturn<VisitFormValues, unknown, VisitFields>;
  saveVisit: (fields: VisitFields) => Promise<void>;
}

/** Without `visit`, which a sync can also delete while the form is open, saving creates one. */
export function useVisitForm(visit: Visit | undefined, defaults: VisitFormDefaults): VisitForm {
  const { getCurrentTime } = useServices();
  const { createRecord, updateRecord, getRecord } = useRecordActions();
  // Changes are measured from the visit as the form opened, so a value pulled since then survives.
  const [initialVisit] = useState(visit);
  const [defaultValues] = useState(() =>
    visit ? buildVisitFormValues(visit) : buildNewVisitFormValues(defaults, getCurrentTime())
  );
  const schema = createVisitFormSchema({
    isNew: visit === undefined,
    hasProperty: (propertyId) => getRecord('property', propertyId) !== undefined,
    getCurrentTime,
  });
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });

  async function saveVisit(fields: VisitFields): Promise<void> {
    if (visit && initialVisit) {
      const { propertyId, ...changes } = getChangedFields(initialVisit, fields);
      await updateRecord('visit', visit.id, propertyId ? { ...changes, propertyId } : changes);
      return;
    }
    if (fields.propertyId === null) {
      throw new Error('propertyId must not be null for a new visit');
    }
    await createRecord('visit', { ...fields, propertyId: fields.propertyId });
  }

  return { form, saveVisit };
}
