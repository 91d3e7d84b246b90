import { buildProperty } from '../../tests/support/builders';
import { parseNeighbourhoods, suggestNeighbourhoods } from './neighbourhoods';

describe('parseNeighbourhoods', () => {
  it.each(['Savassi, São Bento', 'Savassi;São Bento', ' Savassi\nSão Bento, '])(
    'splits %j',
    (text) => {
      expect(parseNeighbourhoods(text)).toEqual(['Savassi', 'São Bento']);
    }
  );

  it('drops a repeat that differs in case and accents', () => {
    expect(parseNeighbourhoods('São Bento, sao bento')).toEqual(['São Bento']);
  });
});

describe('suggestNeighbourhoods', () => {
  function getCompletedTexts(text: string, neighbourhoods: string[]) {
    const properties = neighbourhoods.map((neighbourhood) =>
      buildProperty({ address: { neighbourhood } })
    );
    return suggestNeighbourhoods(text, properties).map((suggestion) => suggestion.completedText);
  }

  it('suggests each neighbourhood once, in alphabetical order', () => {
    expect(getCompletedTexts('', ['Savassi', '', 'Lourdes', 'savassi'])).toEqual([
      'Lourdes',
      'Savassi',
    ]);
  });

  it('replaces a fragment with its completion', () => {
    expect(getCompletedTexts('Serra, sav', ['Savassi', 'Lourdes'])).toEqual(['Serra, Savassi']);
  });

  it('keeps an entry that is not in the portfolio', () => {
    expect(getCompletedTexts('Serra', ['Savassi'])).toEqual(['Serra, Savassi']);
  });

  it('keeps a complete name that is also a fragment of another', () => {
    expect(getCompletedTexts('Centro', ['Centro', 'Centro Sul'])).toEqual(['Centro, Centro Sul']);
  });
});
