import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../components/Button';
import ConnectionPill from '../components/ConnectionPill';
import Notice from '../components/Notice';
import ScreenLayout from '../components/ScreenLayout';
import RecentPhotos from '../components/shutter/RecentPhotos';
import ShutterButton from '../components/shutter/ShutterButton';
import Text from '../components/Text';
import { useCameraSession } from '../contexts/CameraSessionContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOpenPhoto } from '../hooks/useOpenPhoto';
import { useScreenTraits } from '../hooks/useScreenTraits';
import { sizes, spacing } from '../theme';
import { playLightHaptic } from '../utils/haptics';
import { translateError } from '../utils/translateError';

const SHUTTER_SIZES = { tall: 132, short: 96 };

function ShutterNotice({ isConnected, error, syncErrorCode }) {
  const { t } = useLanguage();
  if (!isConnected) return <Notice title={t('shutter.disconnected')} />;
  if (!error) {
    return <Notice title={t('shutter.taken')} message={translateError(t, syncErrorCode).title} />;
  }
  const { title, message } = translateError(t, error.code);
  return <Notice tone="error" title={title} message={error.cameraMessage ?? message} />;
}

export default function RemoteShutterScreen({ navigation }) {
  const { t } = useLanguage();
  const { state, serial, lastError, isSyncing, connect, takePhoto } = useCameraSession();
  const openPhoto = useOpenPhoto();
  const { hasNoticeSpace } = useScreenTraits();
  const [shot, setShot] = useState({ status: 'ready' });
  const [takenFileIds, setTakenFileIds] = useState([]);
  const isConnected = state === 'connected';
  const isWaiting = shot.status === 'waiting';
  useKeepAwake('remoteShutter', { suppressDeactivateWarnings: true });
  useAnnouncement(isWaiting && t('shutter.waiting'));
  useAnnouncement(shot.status === 'taken' && t('shutter.taken'));

  async function handleShutterPress() {
    playLightHaptic();
    setShot({ status: 'waiting' });
    try {
      const cameraFileId = await takePhoto();
      setTakenFileIds((fileIds) => [...fileIds, cameraFileId]);
      setShot({ status: 'taken' });
    } catch (error) {
      setShot({ status: 'failed', error });
    }
  }

  function handleConnect() {
    setShot({ status: 'ready' });
    navigation.navigate('Connect');
  }

  const hasSyncFailed = shot.status === 'taken' && lastError !== null;
  const hasNotice = !isConnected || shot.status === 'failed' || hasSyncFailed;

  function renderStatus() {
    if (!isConnected) return <Button label={t('connect.connect')} onPress={handleConnect} />;
    if (hasSyncFailed)
      return <Button label={t('connect.refresh')} isBusy={isSyncing} onPress={connect} />;
    return (
      <Text variant="footnote" color="secondaryText" isCentered>
        {t(isWaiting ? 'shutter.waiting' : 'shutter.ready')}
      </Text>
    );
  }

  const footer = (
    <>
      <ShutterButton
        size={SHUTTER_SIZES[hasNoticeSpace ? 'tall' : 'short']}
        isWaiting={isWaiting}
        isDisabled={!isConnected}
        onPress={handleShutterPress}
      />
      <View style={styles.status}>{renderStatus()}</View>
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ConnectionPill showsModel style={styles.pill} />
      {(!hasNotice || hasNoticeSpace) && (
        <RecentPhotos
          key={takenFileIds.length} // Resets the selection to each new photo.
          serial={serial}
          takenFileIds={takenFileIds}
          showsStrip={!hasNotice}
          onOpenPhoto={openPhoto}
        />
      )}
      {hasNotice && (
        <ShutterNotice isConnected={isConnected} error={shot.error} syncErrorCode={lastError} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
  status: { minHeight: sizes.button, marginTop: spacing.sm, justifyContent: 'center' },
});
