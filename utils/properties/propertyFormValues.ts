import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';

import { getChangedFields } from '../changedFields';
import { formatAreaInput, formatPriceInput } from '../numberFormat';
import { parseArea, parsePrice } from '../numberInput';
import type { Property, RecordChanges } from '../records';
import { getPhotoIds, type PhotoChanges } from './photoChanges';
import type { PropertyFormValues } from './propertyFormSchema';

type PropertyFields = Pick<Property, Exclude<keyof PropertyFormValues, 'photoIds'>>;

export function buildEmptyFormValues(currency: string): PropertyFormValues {
  return {
    photoIds: [],
    title: '',
    propertyType: 'apartment',
    transaction: 'sale',
    salePrice: '',
    rentPrice: '',
    currency,
    areaM2: '',
    bedrooms: 0,
    bathrooms: 0,
    parking: 0,
    address: { street: '', number: '', neighbourhood: '', city: '', state: '', postalCode: '' },
    showFullAddress: false,
    description: '',
  };
}

export function buildPropertyFormValues(
  property: Property,
  photoChanges: PhotoChanges,
  locale: string
): PropertyFormValues {
  return {
    photoIds: getPhotoIds(property, photoChanges),
    title: property.title,
    propertyType: property.propertyType,
    transaction: property.transaction,
    salePrice: formatPriceInput(property.salePrice, locale),
    rentPrice: formatPriceInput(property.rentPrice, locale),
    currency: property.currency,
    areaM2: formatAreaInput(property.areaM2, locale),
    bedrooms: property.bedrooms,
    bathrooms: property.bathrooms,
    parking: property.parking,
    address: property.address,
    showFullAddress: property.showFullAddress,
    description: property.description,
  };
}

/** A price that the transaction type hides is null, whatever text its field still holds. */
export function parsePropertyFields({ photoIds, ...values }: PropertyFormValues): PropertyFields {
  const { transaction, currency } = values;
  return {
    ...values,
    title: values.title.trim(),
    salePrice: transaction === 'rent' ? null : parsePrice(values.salePrice, currency),
    rentPrice: transaction === 'sale' ? null : parsePrice(values.rentPrice, currency),
    areaM2: parseArea(values.areaM2),
    address: mapValues(values.address, (part) => part.trim()),
    description: values.description.trim(),
  };
}

/** Returns only what the agent edited, so that a value synced meanwhile is not overwritten. */
export function getPropertyChanges(
  before: PropertyFormValues,
  after: PropertyFormValues
): RecordChanges<'property'> {
  const previousFields = { ...parsePropertyFields(before), photoOrder: before.photoIds };
  const nextFields = { ...parsePropertyFields(after), photoOrder: after.photoIds };
  const changes = getChangedFields(previousFields, nextFields);
  const address = getChangedFields(previousFields.address, nextFields.address);
  return isEmpty(address) ? changes : { ...changes, address };
}
