import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { I18nManager } from 'react-native';

import { getSetting, setSetting } from '../database/settings';
import { createFormatters } from '../locales/createFormatters';
import { createTranslator } from '../locales/createTranslator';
import { resolveLanguage, SYSTEM_LANGUAGE } from '../locales/languages';

const LanguageContext = createContext(null);

/** Returns null until the setting is read. An unreadable setting follows the phone. */
function useStoredSetting(database) {
  const [storedSetting, setStoredSetting] = useState(null);

  useEffect(() => {
    if (!database) return undefined;
    async function loadSetting() {
      const setting = await getSetting(database, 'language').catch(() => null);
      setStoredSetting(setting ?? SYSTEM_LANGUAGE);
    }
    loadSetting();
    return database.subscribe('settings', loadSetting);
  }, [database]);

  return storedSetting;
}

/** Without `database` it follows the phone, so that start-up errors are translated too. */
export function LanguageProvider({ database, children }) {
  const storedSetting = useStoredSetting(database);
  const preferredTags = useLocales().map(({ languageTag }) => languageTag);
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const language = resolveLanguage(storedSetting, preferredTags);

  // React Native persists both flags and applies them to native views from the next launch.
  useEffect(() => {
    if (storedSetting === null) return;
    I18nManager.allowRTL(language.direction === 'rtl');
    I18nManager.forceRTL(language.direction === 'rtl');
  }, [storedSetting, language]);

  const value = useMemo(() => {
    const t = createTranslator(language);
    return {
      t,
      format: createFormatters(language, t, { uses24HourClock }),
      language: storedSetting ?? SYSTEM_LANGUAGE,
      locale: language.code,
      direction: language.direction,
      setLanguage: (setting) => setSetting(database, 'language', setting),
    };
  }, [database, storedSetting, language, uses24HourClock]);

  if (database && storedSetting === null) return null;
  return <LanguageContext value={value}>{children}</LanguageContext>;
}

/** `language` is the setting, which can be 'system'; `locale` is the code of the language shown. */
export function useLanguage() {
  return useContext(LanguageContext);
}
