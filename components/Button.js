import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, contentColor: 'onAccent' },
  secondary: { backgroundColor: colors.raisedSurface, contentColor: 'text' },
  /** The secondary button on a raised surface, such as a dialog. */
  raised: { backgroundColor: colors.track, contentColor: 'text' },
  danger: { backgroundColor: colors.danger, contentColor: 'onAccent' },
  secondaryDanger: { backgroundColor: colors.raisedSurface, contentColor: 'danger' },
  plain: { backgroundColor: 'transparent', contentColor: 'text' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const isDisabledPrimary = isDisabled && variant === 'primary';
  const { backgroundColor, contentColor } = VARIANTS[isDisabledPrimary ? 'raised' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, { backgroundColor }, isBusy && styles.busy, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={contentColor} isInline />}
      <Text
        weight={600}
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
