import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useFirstUseHint } from '../../hooks/useFirstUseHint';
import { colors, radii, sizes, spacing } from '../../theme';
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
      {GESTURES.map(({ name, icon }) => (
        <View key={name} style={styles.gesture}>
          <Icon name={icon} size={20} color="accent" />
          <Text variant="badge" isCentered>
            {t(`editor.hint.${name}`)}
          </Text>
        </View>
      ))}
      <IconButton
        icon="close"
        size={20}
        label={t('editor.hint.dismiss')}
        style={styles.close}
        onPress={dismissHint}
      />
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
    paddingVertical: spacing.md,
    paddingStart: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
    pointerEvents: 'box-none',
  },
  gesture: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  close: { alignSelf: 'center', marginStart: -spacing.md },
});
