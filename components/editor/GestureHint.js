import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useFirstUseHint } from '../../hooks/useFirstUseHint';
import { colors, radii, spacing } from '../../theme';
import DirectionView from '../DirectionView';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';

const GESTURES = [
  { name: 'tap', icon: 'locate-outline' },
  { name: 'drag', icon: 'move-outline' },
  { name: 'pinch', icon: 'resize-outline' },
  { name: 'hold', icon: 'contrast-outline' },
];

/** Lists the picture's gestures on first use, until it is closed or the user makes an edit. */
export default function GestureHint({ store, isEnabled }) {
  const { t, direction } = useLanguage();
  const [isVisible, dismissHint] = useFirstUseHint(isEnabled);

  useEffect(() => {
    if (!isVisible) return undefined;
    const initialEdit = store.getState().userEdit;
    return store.subscribe(({ userEdit }) => {
      if (userEdit !== initialEdit) dismissHint();
    });
  }, [store, isVisible, dismissHint]);

  if (!isVisible || !isEnabled) return null;
  return (
    <DirectionView direction={direction} style={styles.hint}>
      <View style={styles.gestures}>
        {GESTURES.map(({ name, icon }) => (
          <View key={name} style={styles.gesture}>
            <Icon name={icon} size={18} color="accent" />
            <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.label}>
              {t(`editor.hint.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <IconButton icon="close" size={20} label={t('editor.hint.dismiss')} onPress={dismissHint} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: spacing.md,
    maxWidth: '94%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
    pointerEvents: 'box-none',
  },
  gestures: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingStart: spacing.lg,
    pointerEvents: 'none',
  },
  gesture: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
