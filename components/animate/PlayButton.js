import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii, spacing } from '../../theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Plays and pauses the looping picture in whose corner it sits. */
export default function PlayButton({ isPlaying, onChange }) {
  const { t } = useLanguage();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <Touchable
      aria-label={t(`animate.${action}`)}
      style={styles.target}
      onPress={() => onChange(!isPlaying)}
    >
      <View style={styles.disc}>
        <Icon name={action} size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, end: 0, padding: spacing.sm },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
