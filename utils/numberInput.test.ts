import { parseArea, parsePrice } from './numberInput';

describe('parsePrice', () => {
  it.each(['150000', '150.000', '150,000', '150 000', '150\u202F000', '150’000', '1,50,000'])(
    'reads the thousands of %s',
    (text) => {
      expect(parsePrice(text)).toBe(150000);
    }
  );

  it.each([
    ['2.500,50', 2500.5],
    ['2,500.50', 2500.5],
    ['2500,5', 2500.5],
    ['1 250 000,99', 1250000.99],
    ['0.99', 0.99],
  ])('reads the fraction of %s', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  it.each(['R$ 2.500,50', '$2,500.50', ' us$2500.5 ', 'U$S 2.500,50', 'S/ 2,500.50', '2.500,50 €'])(
    'ignores the currency symbol in %s',
    (text) => {
      expect(parsePrice(text)).toBe(2500.5);
    }
  );

  it.each(['MXN 2,500', '$2,500 mxn', 'MXN $2,500'])('ignores the given code in %s', (text) => {
    expect(parsePrice(text, 'MXN')).toBe(2500);
  });

  it('ignores the direction marks around a copied amount', () => {
    expect(parsePrice('\u200ER$ 2.500\u200E')).toBe(2500);
  });

  it('rejects the code of another currency', () => {
    expect(parsePrice('2,500 USD', 'MXN')).toBeNull();
  });

  it('accepts a separator whose fraction is not typed yet', () => {
    expect(parsePrice('2.500,')).toBe(2500);
  });

  it.each(['', 'R$', '12abc', '-5', '1e5', 'Infinity'])('rejects the non-amount "%s"', (text) => {
    expect(parsePrice(text)).toBeNull();
  });

  it.each(['1.2.3', '1.500.00', '1500.000', '0.500', '1,500.000', '15 00'])(
    'rejects the misplaced separators of %s',
    (text) => {
      expect(parsePrice(text)).toBeNull();
    }
  );

  it.each(['150k', '150 mil', '150k€', '1,2M$'])('rejects the multiplier in %s', (text) => {
    expect(parsePrice(text)).toBeNull();
  });

  it('rejects an amount too large to represent exactly', () => {
    expect(parsePrice('9007199254740993')).toBeNull();
  });
});

describe('parseArea', () => {
  it.each(['72,5', '72.5', '72,50 m²', '72.5M2'])('reads %s', (text) => {
    expect(parseArea(text)).toBe(72.5);
  });

  it('reads thousands', () => {
    expect(parseArea('1.200')).toBe(1200);
  });

  it.each(['2 ha', '800 ft²', '12x30', '$72'])('rejects %s, which is not in m²', (text) => {
    expect(parseArea(text)).toBeNull();
  });
});
