import * as pluralCategories from 'make-plural/pluralCategories';

import { FALLBACK_LANGUAGE, LANGUAGES } from '../../../locales/languages';

const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];
const SAMPLE_COUNTS = Array.from({ length: 1000 }, (_, count) => count);

function isPluralEntry(entry) {
  return typeof entry === 'object' && Object.keys(entry).every((key) => PLURAL_FORMS.includes(key));
}

/** Returns `[key, entry]` pairs, where an entry is a text or an object of plural forms. */
function flattenEntries(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, entry]) =>
    typeof entry === 'string' || isPluralEntry(entry)
      ? [[prefix + name, entry]]
      : flattenEntries(entry, `${prefix}${name}.`),
  );
}

function listTexts(entries) {
  return entries.flatMap(([key, entry]) =>
    isPluralEntry(entry)
      ? Object.entries(entry).map(([form, text]) => ({ key, form, text }))
      : [{ key, text: entry }],
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{[^}]*\}/g))].sort();
}

const englishEntries = new Map(flattenEntries(FALLBACK_LANGUAGE.translations));

describe.each(LANGUAGES)('$code', ({ translations, primarySubtag, getPluralForm }) => {
  const entries = flattenEntries(translations);
  const knownEntries = entries.filter(([key]) => englishEntries.has(key));

  /** A form that stands for one number, such as Arabic's dual, can state it in words. */
  function canOmitCount(form) {
    return SAMPLE_COUNTS.filter((count) => getPluralForm(count) === form).length === 1;
  }

  test("has exactly English's keys", () => {
    expect(entries.map(([key]) => key).sort()).toEqual([...englishEntries.keys()].sort());
  });

  test('has no empty text', () => {
    expect(listTexts(entries).filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test("uses English's placeholders in every text", () => {
    const mismatches = listTexts(knownEntries).filter(({ key, form, text }) => {
      const englishEntry = englishEntries.get(key);
      const isRequired = (placeholder) => placeholder !== '%{count}' || !canOmitCount(form);
      const expected = listPlaceholders(englishEntry.other ?? englishEntry).filter(isRequired);
      return listPlaceholders(text).filter(isRequired).join() !== expected.join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has its own CLDR plural forms exactly where English has plural forms', () => {
    const listForms = (entry) => (isPluralEntry(entry) ? Object.keys(entry).sort() : []);
    const ownForms = [...pluralCategories[primarySubtag].cardinal].sort();

    expect(knownEntries.map(([key, entry]) => [key, listForms(entry)])).toEqual(
      knownEntries.map(([key]) => [key, isPluralEntry(englishEntries.get(key)) ? ownForms : []]),
    );
  });
});
