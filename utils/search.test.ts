import { createRecordSearch } from './search';

const searchTexts = createRecordSearch<{ text: string }>((record) => [record.text]);

function isFound(text: string, query: string) {
  return searchTexts([{ text }], query).length === 1;
}

it.each([
  ['case', 'JOHN', 'john'],
  ['accents in the record', 'João', 'joao'],
  ['accents in the query', 'Joao', 'joão'],
  ['combining accents', 'Joa\u0303o', 'joão'],
  ['word order', 'Casa na Savassi', 'savassi casa'],
  ['extra spaces', 'Casa na Savassi', '  casa   savassi '],
  ['the style of an apostrophe', "O'Brien", 'O’Brien'],
])('ignores %s', (_difference, text, query) => {
  expect(isFound(text, query)).toBe(true);
});

it.each(['98888-77', '(31) 98888', '031 9888', '+55 31'])(
  'finds a phone by the fragment %s',
  (query) => {
    expect(isFound('+5531988887777', query)).toBe(true);
  }
);

it('requires every word of the query', () => {
  expect(isFound('Casa na Savassi', 'casa lourdes')).toBe(false);
});

it('keeps every record for a blank query', () => {
  expect(isFound('Casa', '  ')).toBe(true);
});

it('matches words in different fields', () => {
  const searchFields = createRecordSearch<string[]>((fields) => fields);

  expect(searchFields([['Garden house', 'Savassi']], 'savassi garden')).toHaveLength(1);
});

it('computes the search key of a record once', () => {
  const getSearchFields = jest.fn(() => ['João']);
  const searchRecords = createRecordSearch(getSearchFields);
  const records = [{}];

  searchRecords(records, 'jo');
  searchRecords(records, 'joao');

  expect(getSearchFields).toHaveBeenCalledTimes(1);
});
