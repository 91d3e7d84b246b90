import { buildProperty } from '../../tests/support/builders';
import { NO_PHOTO_CHANGES } from './photoChanges';
import { activePropertySchema, draftPropertySchema } from './propertyFormSchema';
import { buildEmptyFormValues, buildPropertyFormValues } from './propertyFormValues';

const VALID_VALUES = buildPropertyFormValues(buildProperty(), NO_PHOTO_CHANGES, 'en');

function getInvalidFields(schema: typeof draftPropertySchema, values: object) {
  const { error } = schema.safeParse({ ...VALID_VALUES, ...values });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('draftPropertySchema', () => {
  it('needs only a title', () => {
    const values = { ...buildEmptyFormValues('BRL'), title: 'Garden flat' };

    expect(getInvalidFields(draftPropertySchema, values)).toEqual([]);
  });

  it.each([
    ['title', '   '],
    ['title', 'a'.repeat(81)],
    ['salePrice', '1.2.3'],
    ['salePrice', '12abc'],
    ['salePrice', '-5'],
    ['salePrice', '2.000.000.000.000'],
    ['areaM2', 'large'],
  ])('rejects the %s "%s"', (name, text) => {
    expect(getInvalidFields(draftPropertySchema, { [name]: text })).toEqual([name]);
  });

  it('ignores the price that the transaction type hides', () => {
    const values = { transaction: 'sale', rentPrice: '12abc' };

    expect(getInvalidFields(draftPropertySchema, values)).toEqual([]);
  });
});

describe('activePropertySchema', () => {
  it('accepts a complete property', () => {
    expect(getInvalidFields(activePropertySchema, {})).toEqual([]);
  });

  it.each([
    ['photoIds', { photoIds: [] }],
    ['transaction', { transaction: null, rentPrice: '2500' }],
    ['salePrice', { salePrice: '0' }],
    ['rentPrice', { transaction: 'both', rentPrice: '' }],
    ['areaM2', { areaM2: '' }],
    ['address.city', { address: { ...VALID_VALUES.address, city: ' ' } }],
  ])('requires %s', (name, values) => {
    expect(getInvalidFields(activePropertySchema, values)).toEqual([name]);
  });

  it('reports every missing field at once', () => {
    const invalidFields = getInvalidFields(activePropertySchema, buildEmptyFormValues('BRL'));

    expect(invalidFields).toEqual(['title', 'photoIds', 'areaM2', 'salePrice', 'address.city']);
  });
});
