import { hasLowContrast, normalizeHexColor } from './miniSiteTheme';

describe('normalizeHexColor', () => {
  it.each(['#1E6B52', '#1e6b52', ' 1e6b52 '])('accepts "%s"', (text) => {
    expect(normalizeHexColor(text)).toBe('#1E6B52');
  });

  it.each(['', '#1E6', '#1E6B52FF', '#1E6B5G', 'green'])('rejects "%s"', (text) => {
    expect(normalizeHexColor(text)).toBeNull();
  });
});

describe('hasLowContrast', () => {
  it('accepts the lightest grey that reaches 3:1', () => {
    expect(hasLowContrast('#949494')).toBe(false);
  });

  it('reports the darkest grey below 3:1', () => {
    expect(hasLowContrast('#959595')).toBe(true);
  });
});
