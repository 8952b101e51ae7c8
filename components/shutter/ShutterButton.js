import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii } from '../../theme';
import Touchable from '../Touchable';

export default function ShutterButton({ size, isWaiting, isDisabled, onPress }) {
  const { t } = useLanguage();
  const isUnavailable = isDisabled || isWaiting;
  return (
    <Touchable
      aria-label={t('shutter.button')}
      aria-busy={isWaiting}
      isDisabled={isUnavailable}
      onPress={onPress}
      style={[styles.ring, { width: size, height: size }, isWaiting && styles.waitingRing]}
    >
      <View style={[styles.disc, isUnavailable && styles.unavailableDisc]}>
        {isWaiting && <ActivityIndicator aria-hidden size="large" color={colors.accent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 7,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: radii.round,
  },
  waitingRing: { opacity: 1, borderColor: colors.accent },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  unavailableDisc: { backgroundColor: colors.track },
});
