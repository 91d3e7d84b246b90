import { formatMoney } from '../numberFormat';
import type { Property } from '../records';

/** A text is null if its price is missing or the transaction type does not use it. */
interface PriceTexts {
  saleText: string | null;
  rentText: string | null;
}

export function formatPropertyPrices(property: Property, locale: string): PriceTexts {
  const { transaction, salePrice, rentPrice, currency } = property;
  const hasSalePrice = salePrice !== null && transaction !== 'rent';
  const hasRentPrice = rentPrice !== null && transaction !== 'sale';
  return {
    saleText: hasSalePrice ? formatMoney(salePrice, currency, locale) : null,
    rentText: hasRentPrice ? formatMoney(rentPrice, currency, locale) : null,
  };
}
