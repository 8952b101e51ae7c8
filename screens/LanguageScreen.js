import { View } from 'react-native';

import Card from '../components/Card';
import Icon from '../components/Icon';
import ScreenLayout from '../components/ScreenLayout';
import SettingsRow from '../components/settings/SettingsRow';
import { useLanguage } from '../contexts/LanguageContext';
import { LANGUAGES, SYSTEM_LANGUAGE } from '../locales/languages';
import { showErrorToast } from '../utils/toast';

export default function LanguageScreen() {
  const { t, language, setLanguage } = useLanguage();
  const options = [{ code: SYSTEM_LANGUAGE, nativeName: t('language.system') }, ...LANGUAGES];

  function handleSelect(code) {
    setLanguage(code).catch((error) => showErrorToast(t, error));
  }

  return (
    <ScreenLayout>
      <View role="radiogroup" aria-label={t('titles.language')}>
        <Card>
          {options.map(({ code, nativeName }) => (
            <SettingsRow
              key={code}
              role="radio"
              aria-checked={code === language}
              accessibilityLanguage={code === SYSTEM_LANGUAGE ? undefined : code}
              title={nativeName}
              accessory={code === language && <Icon name="checkmark" color="accent" isInline />}
              onPress={() => handleSelect(code)}
            />
          ))}
        </Card>
      </View>
    </ScreenLayout>
  );
}
