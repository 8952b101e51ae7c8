import { Pressable, StyleSheet } from 'react-native';

import { opacities } from '../theme';

/** A Pressable with the app's pressed and disabled appearance. */
export default function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
