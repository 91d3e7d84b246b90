import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { formatLocation } from '../../utils/properties/addressFormat';
import { formatPropertyPrices } from '../../utils/properties/propertyPrices';
import type { Property } from '../../utils/records';
import { useFormatLocale } from '../useFormatLocale';
import { useRecordSyncStatus } from '../useSync';

/** Returns what a screen reader announces for a property's card or row. */
export function usePropertyAccessibilityLabel(property: Property): string {
  const { t } = useTranslation(['portfolio', 'common', 'sync']);
  const { saleText, rentText } = formatPropertyPrices(property, useFormatLocale());
  const syncStatus = useRecordSyncStatus(property.id);
  return compact([
    property.title,
    formatLocation(property.address),
    saleText,
    rentText && `${rentText}${t('perMonth')}`,
    t(`common:propertyStatus.${property.status}`),
    syncStatus !== 'synced' && t(`sync:${syncStatus}`),
  ]).join(', ');
}
