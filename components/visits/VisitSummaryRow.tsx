import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgent, useRecord } from '../../hooks/useRecords';
import { formatFullAddress } from '../../utils/properties/addressFormat';
import type { Visit } from '../../utils/records';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PropertyThumbnail } from '../properties/PropertyThumbnail';

/** The property, lead and notes of `visit`. */
export function VisitSummaryRow({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('calendar');
  const { countryCode } = useAgent();
  const property = useRecord('property', visit.propertyId);
  const lead = useRecord('lead', visit.leadId);

  return (
    <View className="flex-row items-start gap-3">
      {property && <PropertyThumbnail property={property} size={56} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={2} testID="visit-title">
          {property?.title ?? visit.propertyTitle}
        </AppText>
        <DetailLine icon="person-outline" text={lead?.name} />
        {property ? (
          <DetailLine
            icon="location-outline"
            text={formatFullAddress(property.address, countryCode)}
          />
        ) : (
          <DetailLine icon="trash-outline" text={t('deletedProperty')} />
        )}
        <DetailLine icon="document-text-outline" text={visit.notes} />
      </View>
    </View>
  );
}

function DetailLine({ icon, text }: { icon: IconName; text?: string }): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="small" color="muted" numberOfLines={1} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
