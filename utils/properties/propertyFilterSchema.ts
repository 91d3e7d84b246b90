import { t } from 'i18next';
import { z } from 'zod';

import { parsePrice } from '../numberInput';
import { PROPERTY_TYPES } from './propertyFormSchema';

const priceLimitSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parsePrice(text) !== null, {
    error: () => t('portfolio:filters.malformedPrice'),
  })
  .transform((text) => parsePrice(text));

/** Reads the values of the filter sheet as FilterCriteria. */
export const propertyFilterSchema = z
  .object({
    transaction: z.enum(['sale', 'rent']).nullable(),
    propertyType: z.enum(PROPERTY_TYPES).nullable(),
    minBedrooms: z.number().nullable(),
    minPrice: priceLimitSchema,
    maxPrice: priceLimitSchema,
  })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
    path: ['maxPrice'],
    error: () => t('portfolio:filters.invertedRange'),
  });
