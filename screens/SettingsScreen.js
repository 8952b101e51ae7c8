import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import Dialog from '../components/Dialog';
import Icon from '../components/Icon';
import ScreenLayout from '../components/ScreenLayout';
import PlanCard from '../components/settings/PlanCard';
import SettingsRow from '../components/settings/SettingsRow';
import SettingsSection from '../components/settings/SettingsSection';
import StorageSection from '../components/settings/StorageSection';
import Text from '../components/Text';
import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { usePaywall } from '../hooks/usePaywall';
import { useStoreActions } from '../hooks/useStoreActions';
import { findLanguage } from '../locales/languages';
import { showErrorToast } from '../utils/toast';
import { manageSubscription } from '../workflows/subscription';

const CHEVRON = <Icon name="chevron-forward" size={16} color="secondaryText" />;

export default function SettingsScreen({ navigation }) {
  const { t, language } = useLanguage();
  const services = useServices();
  const requestPro = usePaywall();
  const { runAction, runningAction, result, clearResult } = useStoreActions();

  function handleManage() {
    manageSubscription(services).catch((error) => showErrorToast(t, error));
  }

  return (
    <ScreenLayout>
      <PlanCard onGetPro={() => requestPro('settings')} onManage={handleManage} />
      <SettingsSection title={t('settings.general')}>
        <SettingsRow
          icon="language-outline"
          title={t('titles.language')}
          value={findLanguage(language)?.nativeName ?? t('language.system')}
          accessory={CHEVRON}
          onPress={() => navigation.navigate('Language')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.subscription')}>
        <SettingsRow
          icon="card-outline"
          title={t('settings.manageSubscription')}
          accessory={CHEVRON}
          onPress={handleManage}
        />
        <SettingsRow
          icon="refresh-outline"
          title={t('subscription.restore')}
          isBusy={runningAction === 'restore'}
          accessory={CHEVRON}
          onPress={() => runAction('restore')}
        />
      </SettingsSection>
      <StorageSection />
      <SettingsSection title={t('settings.about')}>
        <SettingsRow
          icon="lock-closed-outline"
          title={t('titles.privacy')}
          accessory={CHEVRON}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <SettingsRow
          icon="document-text-outline"
          title={t('titles.terms')}
          accessory={CHEVRON}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
      </SettingsSection>
      <View accessible style={styles.footer}>
        <Text variant="caption" weight={400} color="secondaryText" isCentered>
          {t('settings.tagline')}
        </Text>
        <Text variant="caption" weight={400} color="secondaryText" isCentered>
          {t('settings.version', { version: Constants.expoConfig.version })}
        </Text>
      </View>
      {result && (
        <Dialog
          title={result.title}
          message={result.message}
          actions={[
            <Button key="close" variant="raised" label={t('common.done')} onPress={clearResult} />,
          ]}
          onDismiss={clearResult}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
});
