import { english } from './en/namespaces';
import { spanish } from './es/namespaces';
import { portuguese } from './pt-BR/namespaces';

/** Returns [key, text] pairs, with keys such as "auth.signIn.title". */
function listMessages(tree, keyPrefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listMessages(value, `${keyPrefix}${name}.`)
  );
}

function listKeys(translation) {
  return listMessages(translation)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(translation) {
  return Object.fromEntries(
    listMessages(translation).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))])
  );
}

describe.each([
  ['pt-BR', portuguese],
  ['es', spanish],
])('the %s translation', (_language, translation) => {
  it('has exactly the English keys', () => {
    expect(listKeys(translation)).toEqual(listKeys(english));
  });

  it('has the English placeholders in every message', () => {
    expect(getPlaceholdersByKey(translation)).toEqual(getPlaceholdersByKey(english));
  });
});

describe.each([
  ['en', english],
  ['pt-BR', portuguese],
  ['es', spanish],
])('the %s messages', (_language, translation) => {
  it('are never blank', () => {
    expect(listMessages(translation).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have a singular form for every plural form', () => {
    const keys = listKeys(translation);
    const singularKeys = keys.filter((key) => key.endsWith('_one'));
    const pluralKeys = keys.filter((key) => key.endsWith('_other'));

    expect(singularKeys).toEqual(pluralKeys.map((key) => key.replace(/_other$/, '_one')));
  });
});
