import compact from 'lodash/compact';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useRecords } from '../../hooks/useRecords';
import { searchProperties } from '../../utils/properties/propertyFilters';
import { formatPropertyPrices } from '../../utils/properties/propertyPrices';
import { sortNewestFirst } from '../../utils/recordOrder';
import type { Property } from '../../utils/records';
import type { PickerSource } from '../common/PickerList';
import { PropertyThumbnail } from '../properties/PropertyThumbnail';

/** The whole portfolio, newest first, for a PickerField or a picker sheet. */
export function usePropertyPickerSource(): PickerSource<Property> {
  const { t } = useTranslation(['leads', 'portfolio']);
  const locale = useFormatLocale();
  const properties = useRecords('property');
  const items = useMemo(() => sortNewestFirst(properties), [properties]);

  function formatDescription(property: Property): string {
    const { saleText, rentText } = formatPropertyPrices(property, locale);
    const monthlyRentText = rentText && `${rentText}${t('portfolio:perMonth')}`;
    return compact([saleText, monthlyRentText, property.address.neighbourhood]).join(' · ');
  }

  return {
    items,
    searchItems: searchProperties,
    emptyMessage: t('properties.emptyPortfolio'),
    getOption: (property) => ({
      key: property.id,
      label: property.title,
      description: formatDescription(property),
      leading: <PropertyThumbnail property={property} size={56} />,
    }),
  };
}
