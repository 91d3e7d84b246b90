import { buildNewVisitFormValues, createVisitFormSchema, parseDuration } from './visitFormSchema';

const NOW = new Date('2027-03-10T12:20:30');

function getInvalidFields(values, context = {}) {
  const schema = createVisitFormSchema({
    isNew: true,
    hasProperty: () => true,
    getCurrentTime: () => NOW,
    ...context,
  });
  const defaults = buildNewVisitFormValues({ propertyId: 'property-id' }, NOW);
  return (
    schema.safeParse({ ...defaults, ...values }).error?.issues.flatMap(({ path }) => path) ?? []
  );
}

describe('parseDuration', () => {
  it.each([
    ['15', 15],
    ['480', 480],
    [' 45 ', 45],
  ])('reads "%s"', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(['', '14', '481', '30.5', '1e2', '-30', '1h'])('rejects "%s"', (text) => {
    expect(parseDuration(text)).toBeNull();
  });
});

describe('buildNewVisitFormValues', () => {
  it('starts a visit on a future day in the morning', () => {
    const { startAt } = buildNewVisitFormValues({ date: '2027-03-12' }, NOW);

    expect(new Date(startAt)).toEqual(new Date('2027-03-12T09:00'));
  });

  it.each([undefined, '2027-03-10', '2027-03-01'])(
    'uses the next full hour for date %s',
    (date) => {
      const { startAt } = buildNewVisitFormValues({ date }, NOW);

      expect(new Date(startAt)).toEqual(new Date('2027-03-10T13:00'));
    }
  );
});

describe('createVisitFormSchema', () => {
  it('accepts a new visit that starts in the current minute', () => {
    expect(getInvalidFields({ startAt: new Date('2027-03-10T12:20').toISOString() })).toEqual([]);
  });

  it('rejects a property that was deleted while the form was open', () => {
    expect(getInvalidFields({}, { hasProperty: () => false })).toEqual(['propertyId']);
  });

  it('rejects notes over 5,000 characters', () => {
    expect(getInvalidFields({ notes: 'a'.repeat(5001) })).toEqual(['notes']);
  });

  it('reports every invalid field at once', () => {
    expect(getInvalidFields({ propertyId: null, duration: '' })).toEqual([
      'duration',
      'propertyId',
    ]);
  });
});
