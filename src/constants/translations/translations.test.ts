import { ar } from './ar';
import { en } from './en';

function flattenCatalogue(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  const placeholders = text.match(/{{\w+}}/g) ?? [];
  return [...new Set(placeholders)].filter((name) => !/count/i.test(name)).sort();
}

const englishTexts = new Map(flattenCatalogue(en));
const arabicTexts = new Map(flattenCatalogue(ar));

test('every English key has an Arabic text', () => {
  expect([...englishTexts.keys()].filter((key) => !arabicTexts.get(key))).toEqual([]);
});

test('every plural has all six Arabic forms', () => {
  const missingKeys = [...englishTexts.keys()]
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) =>
      ['zero', 'one', 'two', 'few', 'many'].map((form) => key.replace(/other$/, form)),
    )
    .filter((key) => !arabicTexts.has(key));
  expect(missingKeys).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const mismatchedKeys = [...englishTexts]
    .filter(
      ([key, text]) => `${listPlaceholders(text)}` !== `${listPlaceholders(arabicTexts.get(key))}`,
    )
    .map(([key]) => key);
  expect(mismatchedKeys).toEqual([]);
});

test('Arabic texts use Western digits', () => {
  expect([...arabicTexts].filter(([, text]) => /[\u0660-\u0669\u06F0-\u06F9]/.test(text))).toEqual(
    [],
  );
});
