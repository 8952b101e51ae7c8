import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is read by screen readers. */
export default function IconButton({ icon, label, color, size = 24, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
