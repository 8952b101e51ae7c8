import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import CameraDetails from '../components/connect/CameraDetails';
import ConnectSteps from '../components/connect/ConnectSteps';
import LinkIllustration from '../components/connect/LinkIllustration';
import ErrorNotice from '../components/ErrorNotice';
import ScreenLayout from '../components/ScreenLayout';
import Text from '../components/Text';
import { useCameraSession } from '../contexts/CameraSessionContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenTraits } from '../hooks/useScreenTraits';

function getProgressLabel(t, { state, isSyncing }) {
  if (state === 'connecting') return t('connect.connecting');
  return isSyncing ? t('connect.syncing') : null;
}

export default function ConnectScreen({ navigation }) {
  const { t } = useLanguage();
  const { systemSettings } = useServices();
  const session = useCameraSession();
  const { hasNoticeSpace } = useScreenTraits();
  const progressLabel = getProgressLabel(t, session);
  useAnnouncement(progressLabel);

  const isConnected = session.state === 'connected';
  const isBusy = progressLabel !== null;
  const notice = session.lastError && !isBusy && <ErrorNotice code={session.lastError} />;

  async function handleConnect() {
    const isSynced = await session.connect();
    if (isSynced && navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <Button
        label={progressLabel ?? t(isConnected ? 'connect.refresh' : 'connect.connect')}
        isBusy={isBusy}
        onPress={handleConnect}
      />
      {isConnected ? (
        <Button variant="plain" label={t('connect.disconnect')} onPress={session.disconnect} />
      ) : (
        <Button
          variant="plain"
          label={t('common.openSettings')}
          onPress={() => systemSettings.openNetworkSettings()}
        />
      )}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      {(!hasNoticeSpace && notice) || (
        <LinkIllustration isBusy={isBusy} isConnected={isConnected} />
      )}
      <Text variant="title" role="heading">
        {t(isConnected ? 'connect.connectedHeading' : 'connect.heading')}
      </Text>
      {isConnected ? (
        <CameraDetails model={session.model} batteryLevel={session.batteryLevel} />
      ) : (
        <ConnectSteps />
      )}
      {hasNoticeSpace && <View style={styles.bottom}>{notice}</View>}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  bottom: { marginTop: 'auto' },
});
