import { ar as arabicDates } from 'date-fns/locale/ar';
import { de as germanDates } from 'date-fns/locale/de';
import { enGB as englishDates } from 'date-fns/locale/en-GB';
import { es as spanishDates } from 'date-fns/locale/es';
import { fr as frenchDates } from 'date-fns/locale/fr';
import { hi as hindiDates } from 'date-fns/locale/hi';
import { ja as japaneseDates } from 'date-fns/locale/ja';
import { ptBR as portugueseDates } from 'date-fns/locale/pt-BR';
import { ru as russianDates } from 'date-fns/locale/ru';
import { tr as turkishDates } from 'date-fns/locale/tr';
import { zhCN as chineseDates } from 'date-fns/locale/zh-CN';
// Hermes has no Intl.PluralRules.
import * as pluralRules from 'make-plural/cardinals';

import arabic from './ar.json';
import german from './de.json';
import english from './en.json';
import spanish from './es.json';
import french from './fr.json';
import hindi from './hi.json';
import japanese from './ja.json';
import portuguese from './pt.json';
import russian from './ru.json';
import turkish from './tr.json';
import chinese from './zh-Hans.json';

/** The value of the language setting that follows the phone. */
export const SYSTEM_LANGUAGE = 'system';

function defineLanguage(code, nativeName, translations, dateLocale, overrides) {
  const [primarySubtag] = code.split('-');
  return {
    code,
    primarySubtag,
    nativeName,
    translations,
    direction: 'ltr',
    getPluralForm: pluralRules[primarySubtag],
    numberLocale: code,
    dateLocale,
    datePattern: 'PPP',
    twelveHourPattern: 'h:mm a',
    ...overrides,
  };
}

export const FALLBACK_LANGUAGE = defineLanguage('en', 'English', english, englishDates);

/** In the order of the language list: Latin scripts alphabetically, then the other scripts. */
export const LANGUAGES = [
  defineLanguage('de', 'Deutsch', german, germanDates),
  FALLBACK_LANGUAGE,
  defineLanguage('es', 'Español', spanish, spanishDates),
  defineLanguage('fr', 'Français', french, frenchDates),
  defineLanguage('pt', 'Português', portuguese, portugueseDates),
  defineLanguage('tr', 'Türkçe', turkish, turkishDates, { twelveHourPattern: 'a h:mm' }),
  defineLanguage('ru', 'Русский', russian, russianDates),
  // Latin digits match date-fns. They are the default of region AE where -u-nu is ignored.
  defineLanguage('ar', 'العربية', arabic, arabicDates, {
    direction: 'rtl',
    numberLocale: 'ar-AE-u-nu-latn',
  }),
  // The PPP pattern for Hindi mixes a Devanagari day with a Latin year.
  defineLanguage('hi', 'हिन्दी', hindi, hindiDates, { datePattern: 'd MMMM y' }),
  defineLanguage('zh-Hans', '简体中文', chinese, chineseDates, { twelveHourPattern: 'ah:mm' }),
  defineLanguage('ja', '日本語', japanese, japaneseDates, { twelveHourPattern: 'aK:mm' }),
];

export function findLanguage(code) {
  return LANGUAGES.find((language) => language.code === code);
}

function findLanguageByTag(languageTag) {
  const [primarySubtag] = languageTag.split('-');
  return LANGUAGES.find((language) => language.primarySubtag === primarySubtag);
}

/**
 * Returns the language whose code is `setting`. Any other setting selects the first supported
 * entry of `preferredTags`, the phone's BCP 47 preference list, and finally English.
 */
export function resolveLanguage(setting, preferredTags) {
  return (
    findLanguage(setting) ?? preferredTags.map(findLanguageByTag).find(Boolean) ?? FALLBACK_LANGUAGE
  );
}
