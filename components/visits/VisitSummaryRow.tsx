import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgent, useRecord } from '../../hooks/useRecords';
import { formatFullAddress } from '../../utils/properties/addressFormat';
import type { Visit } from '../../utils/records';
import { AppText } from '../common/AppText';
import { IconText } from '../common/IconText';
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
        <IconText icon="person-outline" text={lead?.name} numberOfLines={1} />
        {property ? (
          <IconText
            icon="location-outline"
            text={formatFullAddress(property.address, countryCode)}
            numberOfLines={1}
          />
        ) : (
          <IconText icon="trash-outline" text={t('deletedProperty')} numberOfLines={1} />
        )}
        <IconText icon="document-text-outline" text={visit.notes} numberOfLines={1} />
      </View>
    </View>
  );
}
