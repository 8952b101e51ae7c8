import { createTranslator } from '../../../locales/createTranslator';
import { findLanguage, LANGUAGES, resolveLanguage } from '../../../locales/languages';

describe('LANGUAGES', () => {
  test('holds the eleven languages', () => {
    expect(
      LANGUAGES.map(({ code }) => code)
        .sort()
        .join(' '),
    ).toBe('ar de en es fr hi ja pt ru tr zh-Hans');
  });

  test('marks only Arabic as right-to-left', () => {
    const rightToLeftLanguages = LANGUAGES.filter(({ direction }) => direction === 'rtl');

    expect(rightToLeftLanguages.map(({ code }) => code)).toEqual(['ar']);
  });
});

describe('resolveLanguage', () => {
  test.each([
    [['pt-BR'], 'pt'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-Hans-SG'], 'zh-Hans'],
    [['es-419'], 'es'],
    [['sv-SE', 'de-CH', 'en-US'], 'de'],
    [['sv-SE'], 'en'],
    [[], 'en'],
  ])('follows the preference list %j to %s', (preferredTags, expectedCode) => {
    expect(resolveLanguage('system', preferredTags).code).toBe(expectedCode);
  });

  test("prefers the setting to the phone's language", () => {
    expect(resolveLanguage('ja', ['de-DE']).code).toBe('ja');
  });

  test('follows the phone when the setting is not a known code', () => {
    expect(resolveLanguage('xx', ['de-DE']).code).toBe('de');
  });
});

describe('createTranslator', () => {
  const translations = {
    form: { zero: 'zero', one: 'one', two: 'two', few: 'few', many: 'many', other: 'other' },
    photoCount: { other: '%{count}' },
    fileName: '%{name}',
  };
  const createTestTranslator = (code) => createTranslator({ ...findLanguage(code), translations });

  test.each([
    ['en', 0, 'other'],
    ['fr', 0, 'one'],
    ['ru', 21, 'one'],
    ['ru', 3, 'few'],
    ['ru', 11, 'many'],
    ['ar', 0, 'zero'],
    ['ar', 2, 'two'],
    ['ar', 100, 'other'],
    ['zh-Hans', 1, 'other'],
  ])('in %s, count %d selects the form %s', (code, count, expectedForm) => {
    expect(createTestTranslator(code)('form', { count })).toBe(expectedForm);
  });

  test('localises a numeric value', () => {
    expect(createTestTranslator('de')('photoCount', { count: 12345 })).toBe('12.345');
  });

  test('inserts a text value unchanged', () => {
    expect(createTestTranslator('de')('fileName', { name: '$& 12345' })).toBe('$& 12345');
  });

  test('falls back to English for a missing key', () => {
    expect(createTestTranslator('de')('format.today')).toBe('Today');
  });
});
