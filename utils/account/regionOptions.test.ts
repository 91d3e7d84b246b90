import {
  getCountryOptions,
  getCurrencyOptions,
  pinRegionOption,
  searchRegionOptions,
  TIME_ZONE_OPTIONS,
} from './regionOptions';

function searchKeys(options, query) {
  return searchRegionOptions(options, query).map(({ key }) => key);
}

describe('region options', () => {
  it.each([
    ['en', 'Germany'],
    ['pt-BR', 'Alemanha'],
    ['es', 'Alemania'],
  ])('names countries in %s', (language, label) => {
    expect(getCountryOptions(language)).toContainEqual({ key: 'DE', label });
  });

  it("finds a currency by its name in the agent's language", () => {
    expect(searchKeys(getCurrencyOptions('es'), 'pesos mexicanos')).toEqual(['MXN']);
  });

  it('lists the shared CFA franc but not gold', () => {
    const codes = getCurrencyOptions('en').map(({ key }) => key);

    expect(codes).toContain('XOF');
    expect(codes).not.toContain('XAU');
  });

  it('finds a time zone by one of its cities', () => {
    expect(searchKeys(TIME_ZONE_OPTIONS, 'belo horizonte')).toEqual(['America/Sao_Paulo']);
  });
});

describe('pinRegionOption', () => {
  const options = [
    { key: 'AR', label: 'Argentina' },
    { key: 'BR', label: 'Brazil' },
  ];

  it('moves a listed option to the top', () => {
    expect(pinRegionOption(options, 'BR')).toEqual([options[1], options[0]]);
  });

  it('adds an option for an unlisted key', () => {
    expect(pinRegionOption(options, 'AC')).toEqual([{ key: 'AC', label: 'AC' }, ...options]);
  });
});
