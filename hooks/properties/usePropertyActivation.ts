import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showFailureToast, showSuccessToast } from '../../services/toast';
import { selectPhotoChanges } from '../../sync/photoQueueState';
import { activePropertySchema } from '../../utils/properties/propertyFormSchema';
import { buildPropertyFormValues } from '../../utils/properties/propertyFormValues';
import type { Property } from '../../utils/records';
import { usePlanChecks } from '../account/usePlan';
import { useAccount } from '../useAppData';
import { useFormatLocale } from '../useFormatLocale';
import { useRecordActions } from '../useRecords';
import { useStableCallback } from '../useStableCallback';

export type SetPropertyActive = (property: Property, isActive: boolean) => void;

/** Returns the active toggle's handler. A draft or an incomplete property opens its form instead. */
export function usePropertyActivation(): SetPropertyActive {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const locale = useFormatLocale();
  const { cache } = useAccount();
  const { updateRecord } = useRecordActions();
  const { checkActivationLimit } = usePlanChecks();

  function saveStatus(property: Property, status: 'active' | 'inactive'): void {
    updateRecord('property', property.id, { status }).then(
      () => showSuccessToast(t(`activation.${status}`)),
      showFailureToast
    );
  }

  function meetsPublishingRules(property: Property): boolean {
    const photoChanges = selectPhotoChanges(cache.getState(), property.id);
    const values = buildPropertyFormValues(property, photoChanges, locale);
    // The status is sent before the queued photo changes, so it needs a photo before and after them.
    return property.photos.length > 0 && activePropertySchema.safeParse(values).success;
  }

  return useStableCallback((property: Property, isActive: boolean) => {
    if (!isActive) {
      saveStatus(property, 'inactive');
    } else if (property.status === 'draft') {
      navigation.navigate('PropertyForm', { propertyId: property.id });
    } else if (!meetsPublishingRules(property)) {
      showErrorToast(t('activation.incomplete'));
      navigation.navigate('PropertyForm', { propertyId: property.id });
    } else if (checkActivationLimit()) {
      saveStatus(property, 'active');
    }
  });
}
