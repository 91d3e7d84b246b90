import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { formatPropertyPrices } from '../../utils/properties/propertyPrices';
import type { Property } from '../../utils/records';
import { AppText } from '../common/AppText';

const SIZES = {
  large: { main: 'metric', secondary: 'label', period: 'small' },
  small: { main: 'label', secondary: 'small', period: 'caption' },
} as const;

interface PropertyPricesProps {
  property: Property;
  size: keyof typeof SIZES;
}

export function PropertyPrices({ property, size }: PropertyPricesProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const locale = useFormatLocale();
  const variants = SIZES[size];
  const { saleText, rentText } = formatPropertyPrices(property, locale);

  if (saleText === null && rentText === null) {
    return (
      <AppText variant={variants.secondary} color="muted">
        {t('noPrice')}
      </AppText>
    );
  }
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3">
      {saleText !== null && (
        <AppText variant={variants.main} weight="bold" color="primary" className="max-w-full">
          {saleText}
        </AppText>
      )}
      {rentText !== null && (
        <AppText
          variant={saleText === null ? variants.main : variants.secondary}
          weight="bold"
          color="primary"
          className="max-w-full">
          {rentText}
          <AppText variant={variants.period} color="muted">
            {t('perMonth')}
          </AppText>
        </AppText>
      )}
    </View>
  );
}
