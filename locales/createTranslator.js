import { I18n } from 'i18n-js';

import { FALLBACK_LANGUAGE } from './languages';

/** Returns `t(key, values)` for an entry of LANGUAGES. It localises numeric values. */
export function createTranslator({ code, translations, getPluralForm, numberLocale }) {
  const i18n = new I18n(
    { [FALLBACK_LANGUAGE.code]: FALLBACK_LANGUAGE.translations, [code]: translations },
    { locale: code, defaultLocale: FALLBACK_LANGUAGE.code, enableFallback: true },
  );
  i18n.pluralization.register(code, (_, count) => [getPluralForm(count), 'other']);

  const numberFormat = new Intl.NumberFormat(numberLocale);
  const localizeEntry = ([name, value]) => [
    name,
    typeof value === 'number' ? numberFormat.format(value) : value,
  ];
  // Interpolation runs after the plural form is selected, which needs `count` as a number.
  const { interpolate } = i18n;
  i18n.interpolate = (_, message, values) =>
    interpolate(i18n, message, Object.fromEntries(Object.entries(values).map(localizeEntry)));

  return (key, values) => i18n.t(key, values);
}
