import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { colors } from '../theme';

const DIRECTIONAL_ICONS = ['chevron-back', 'chevron-forward'];

/** A decorative Ionicons glyph. `color` is a key of `colors`. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const { direction } = useLanguage();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
