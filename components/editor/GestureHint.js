import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useFirstUseHint } from '../../hooks/useFirstUseHint';
import { useScreenTraits } from '../../hooks/useScreenTraits';
import { colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '../../theme';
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
  const { t } = useLanguage();
  const [isVisible, dismissHint] = useFirstUseHint(isEnabled);
  const { hasLargeText } = useScreenTraits();

  useEffect(() => {
    if (!isVisible) return undefined;
    const initialEdit = store.getState().userEdit;
    return store.subscribe(({ userEdit }) => {
      if (userEdit !== initialEdit) dismissHint();
    });
  }, [store, isVisible, dismissHint]);

  if (!isVisible || !isEnabled) return null;
  return (
    <View style={styles.hint}>
      <View style={styles.gestures}>
        {GESTURES.map(({ name, icon }) => (
          <View key={name} style={[styles.gesture, { width: hasLargeText ? '100%' : '49%' }]}>
            <Icon name={icon} size={18} color="accent" isInline />
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {t(`editor.hint.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <IconButton icon="close" size={20} label={t('editor.hint.dismiss')} onPress={dismissHint} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.sm,
    width: '96%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
    pointerEvents: 'box-none',
  },
  gestures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginEnd: -spacing.md,
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    pointerEvents: 'none',
  },
  gesture: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
