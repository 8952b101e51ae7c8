import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { colors, MAX_CONTROL_FONT_SCALE } from '../theme';

const DIRECTIONAL_ICONS = ['chevron-back', 'chevron-forward'];

/** A decorative Ionicons glyph. `color` is a key of `colors`. `isInline` scales it with text. */
export default function Icon({ name, size = 22, color = 'text', isInline = false, style }) {
  const { direction } = useLanguage();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
