import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema } from '../fieldSchemas';
import { parseArea, parsePrice } from '../numberInput';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_ADDRESS_PART_LENGTH = 120;
export const MAX_PRICE = 10 ** 12;
const MAX_AREA = 10 ** 9;

export const PROPERTY_TYPES = ['apartment', 'house', 'land', 'commercial', 'other'] as const;
export const TRANSACTIONS = ['sale', 'rent', 'both'] as const;

const addressPartSchema = createTextSchema(MAX_ADDRESS_PART_LENGTH);
const roomCountSchema = z.int().min(0).max(99);

const fieldsSchema = z.object({
  photoIds: z.array(z.string()),
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, {
    error: () => t('propertyForm:missing.title'),
  }),
  propertyType: z.enum(PROPERTY_TYPES),
  transaction: z.enum(TRANSACTIONS).nullable(),
  salePrice: z.string().trim(),
  rentPrice: z.string().trim(),
  currency: z.string(),
  areaM2: z.string().trim(),
  bedrooms: roomCountSchema,
  bathrooms: roomCountSchema,
  parking: roomCountSchema,
  address: z.object({
    street: addressPartSchema,
    number: addressPartSchema,
    neighbourhood: addressPartSchema,
    city: addressPartSchema,
    state: addressPartSchema,
    postalCode: addressPartSchema,
  }),
  showFullAddress: z.boolean(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

export type PropertyFormValues = z.infer<typeof fieldsSchema>;

interface AmountField {
  name: 'salePrice' | 'rentPrice' | 'areaM2';
  /** Null if the text is empty or malformed. */
  amount: number | null;
  maximum: number;
}

/** Returns the numeric text fields that the form shows for its transaction type. */
function getAmountFields(values: PropertyFormValues): AmountField[] {
  const { transaction, currency, salePrice, rentPrice, areaM2 } = values;
  const fields: AmountField[] = [{ name: 'areaM2', amount: parseArea(areaM2), maximum: MAX_AREA }];
  if (transaction !== 'rent') {
    fields.push({ name: 'salePrice', amount: parsePrice(salePrice, currency), maximum: MAX_PRICE });
  }
  if (transaction !== 'sale') {
    fields.push({ name: 'rentPrice', amount: parsePrice(rentPrice, currency), maximum: MAX_PRICE });
  }
  return fields;
}

function addFieldError(context: z.RefinementCtx, path: string[], message: string): void {
  context.addIssue({ code: 'custom', path, message });
}

function checkAmounts(values: PropertyFormValues, context: z.RefinementCtx): void {
  for (const { name, amount, maximum } of getAmountFields(values)) {
    if (amount === null && values[name] !== '') {
      addFieldError(context, [name], t(`propertyForm:malformed.${name}`));
    } else if (amount !== null && amount > maximum) {
      addFieldError(context, [name], t('propertyForm:tooLarge'));
    }
  }
}

function checkPublishingRules(values: PropertyFormValues, context: z.RefinementCtx): void {
  if (values.photoIds.length === 0) {
    addFieldError(context, ['photoIds'], t('propertyForm:missing.photo'));
  }
  if (values.transaction === null) {
    addFieldError(context, ['transaction'], t('propertyForm:missing.transaction'));
  }
  for (const { name, amount } of getAmountFields(values)) {
    if (values[name] === '' || amount === 0) {
      addFieldError(context, [name], t(`propertyForm:missing.${name}`));
    }
  }
  if (values.address.city === '') {
    addFieldError(context, ['address', 'city'], t('propertyForm:missing.city'));
  }
}

/** A draft or inactive property needs only a title, but what is typed must be readable. */
export const draftPropertySchema = fieldsSchema.superRefine(checkAmounts);

export const activePropertySchema = draftPropertySchema.superRefine(checkPublishingRules);
