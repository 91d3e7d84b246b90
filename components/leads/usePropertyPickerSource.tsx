import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useRecords';
import { searchProperties } from '../../utils/propertySearch';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Property } from '../../utils/records';
import type { PickerSource } from '../common/PickerList';
import { PropertyThumbnail } from '../properties/PropertyThumbnail';

/** The whole portfolio, newest first, for a PickerField or a picker sheet. */
export function usePropertyPickerSource(): PickerSource<Property> {
  const { t } = useTranslation('leads');
  const properties = useRecords('property');
  const items = useMemo(() => sortNewestFirst(properties), [properties]);

  return {
    items,
    searchItems: searchProperties,
    emptyMessage: t('properties.emptyPortfolio'),
    getOption: (property) => ({
      key: property.id,
      label: property.title,
      description: property.address.neighbourhood,
      leading: <PropertyThumbnail property={property} size={56} />,
    }),
  };
}
