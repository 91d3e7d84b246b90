import { zodResolver } from '@hookform/resolvers/zod';
import cloneDeep from 'lodash/cloneDeep';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  activePropertySchema,
  draftPropertySchema,
  type PropertyFormValues,
} from '../../utils/properties/propertyFormSchema';
import {
  buildEmptyFormValues,
  buildPropertyFormValues,
  getPropertyChanges,
  parsePropertyFields,
} from '../../utils/properties/propertyFormValues';
import type { Property } from '../../utils/records';
import { useAccount } from '../useAppData';
import { useFormatLocale } from '../useFormatLocale';
import { useAgent, useRecord } from '../useRecords';
import { useServices } from '../useServices';
import { useStableCallback } from '../useStableCallback';
import { usePhotoChanges } from './usePhotoQueue';
import { usePropertyFormSnapshot } from './usePropertyFormSnapshot';

export interface PropertyEditor {
  form: UseFormReturn<PropertyFormValues>;
  /** Undefined until a new property is first saved. */
  propertyId: string | undefined;
  /** The values when the form was opened or last saved. Edits are measured against them. */
  savedValues: PropertyFormValues;
  /** Whether the form continues one that was open when the app's process ended. */
  isRestored: boolean;
  /** Selects the rules that validation applies from now on. */
  setTargetStatus: (status: Property['status']) => void;
  /** Stores the form's edits on the device, and resolves to the property's id. */
  saveProperty: () => Promise<string>;
  saveSnapshot: () => Promise<void>;
}

function useCurrentFormValues(propertyId: string | undefined): PropertyFormValues {
  const { currency } = useAgent();
  const locale = useFormatLocale();
  const property = useRecord('property', propertyId);
  const photoChanges = usePhotoChanges(propertyId);
  return property
    ? buildPropertyFormValues(property, photoChanges, locale)
    : buildEmptyFormValues(currency);
}

export function usePropertyForm(initialPropertyId: string | undefined): PropertyEditor {
  const { appActivity } = useServices();
  const { recordActions, photoQueue } = useAccount();
  const { restoredSnapshot, storeSnapshot } = usePropertyFormSnapshot(initialPropertyId);
  const currentValues = useCurrentFormValues(initialPropertyId);
  const [propertyId, setPropertyId] = useState(initialPropertyId);
  const [savedValues, setSavedValues] = useState(restoredSnapshot?.savedValues ?? currentValues);
  const schemaRef = useRef(draftPropertySchema);

  const form = useForm<PropertyFormValues>({
    defaultValues: savedValues,
    resolver: (...resolverArguments) => zodResolver(schemaRef.current)(...resolverArguments),
    mode: 'onTouched',
  });
  const { isDirty } = form.formState;

  // react-hook-form mutates its nested values in place.
  const copyValues = (): PropertyFormValues => cloneDeep(form.getValues());

  const saveSnapshot = useStableCallback(() =>
    storeSnapshot({ propertyId, savedValues, values: copyValues() })
  );

  useEffect(() => {
    if (restoredSnapshot) {
      form.reset(restoredSnapshot.values, { keepDefaultValues: true });
    }
  }, [form, restoredSnapshot]);

  useEffect(
    () =>
      appActivity.subscribe((isForeground) => {
        if (!isForeground && isDirty) {
          void saveSnapshot();
        }
      }),
    [appActivity, isDirty, saveSnapshot]
  );

  async function saveFields(values: PropertyFormValues): Promise<string> {
    if (propertyId !== undefined) {
      await recordActions.updateRecord(
        'property',
        propertyId,
        getPropertyChanges(savedValues, values)
      );
      return propertyId;
    }
    const { id } = await recordActions.createRecord('property', parsePropertyFields(values));
    setPropertyId(id);
    return id;
  }

  async function saveProperty(): Promise<string> {
    const values = copyValues();
    const id = await saveFields(values);
    await photoQueue.saveEdit(id, savedValues.photoIds, values.photoIds);
    await storeSnapshot(undefined);
    setSavedValues(values);
    form.reset(values, { keepValues: true, keepIsSubmitted: true });
    return id;
  }

  return {
    form,
    propertyId,
    savedValues,
    isRestored: restoredSnapshot !== undefined,
    setTargetStatus(status) {
      schemaRef.current = status === 'active' ? activePropertySchema : draftPropertySchema;
    },
    saveProperty,
    saveSnapshot,
  };
}
