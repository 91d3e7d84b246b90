import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '../../hooks/useRecords';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { ActionButton } from '../common/ActionButton';

/** Opens the selected property and lead, where the address and the contact buttons are. */
export function VisitLinks({ control }: { control: VisitFormControl }): ReactElement | null {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const [propertyId, leadId] = useWatch({ control, name: ['propertyId', 'leadId'] });
  const property = useRecord('property', propertyId);
  const lead = useRecord('lead', leadId);

  if (!property && !lead) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {property && (
        <ActionButton
          variant="secondary"
          size="small"
          label={t('form.openProperty')}
          onPress={() => navigation.navigate('PropertyDetails', { propertyId: property.id })}
          className="grow"
        />
      )}
      {lead && (
        <ActionButton
          variant="secondary"
          size="small"
          label={t('form.openLead')}
          onPress={() => navigation.navigate('LeadDetails', { leadId: lead.id })}
          className="grow"
        />
      )}
    </View>
  );
}
