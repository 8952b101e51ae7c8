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
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { isOnPhone } from '../models/photo';
import { sizes } from '../theme';
import { playLightHaptic } from '../utils/haptics';
import { translateError } from '../utils/translateError';

const SHUTTER_SIZES = { tall: 132, short: 96 };

function ShutterErrorNotice({ error }) {
  const { t } = useLanguage();
  const { title, message } = translateError(t, error.code);
  return <Notice tone="error" title={title} message={error.cameraMessage ?? message} />;
}

export default function RemoteShutterScreen({ navigation }) {
  const { t } = useLanguage();
  const { state, serial, takePhoto } = useCameraSession();
  const isShortScreen = useIsShortScreen();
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

  function handleOpenPhoto(photo) {
    navigation.navigate(isOnPhone(photo) ? 'Editor' : 'CameraPhotoDetail', { photoId: photo.id });
  }

  const notice = shot.error && <ShutterErrorNotice error={shot.error} />;
  const footer = (
    <>
      <ShutterButton
        size={SHUTTER_SIZES[isShortScreen ? 'short' : 'tall']}
        isWaiting={isWaiting}
        isDisabled={!isConnected}
        onPress={handleShutterPress}
      />
      <View style={styles.status}>
        <Text variant="footnote" color="secondaryText" isCentered>
          {isConnected
            ? t(isWaiting ? 'shutter.waiting' : 'shutter.ready')
            : t('shutter.disconnected')}
        </Text>
      </View>
      {!isConnected && <Button label={t('connect.connect')} onPress={handleConnect} />}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ConnectionPill showsModel style={styles.pill} />
      {isShortScreen && notice}
      {/* The key resets the selection to each new photo. */}
      <RecentPhotos
        key={takenFileIds.length}
        serial={serial}
        takenFileIds={takenFileIds}
        onOpenPhoto={handleOpenPhoto}
      />
      {!isShortScreen && notice}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
  status: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
