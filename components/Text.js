import { Platform, Text as NativeText } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { colors, fontFamilyByWeight, typography } from '../theme';

// Inter has no glyphs for these scripts, which also need taller lines.
const SYSTEM_FONT_LOCALES = ['ar', 'hi', 'ja', 'zh-Hans'];
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

// On phones 'left' is the start edge in both directions.
const START_ALIGNMENT = Platform.select({ web: 'start', default: 'left' });

function getFontStyle({ fontSize, lineHeight, letterSpacing }, weight, locale) {
  if (SYSTEM_FONT_LOCALES.includes(locale)) {
    return {
      fontSize,
      fontWeight: String(weight),
      lineHeight: Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO),
    };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamilyByWeight[weight] };
}

/** `variant` is a key of `typography`, `color` a key of `colors`, `weight` 400 to 700. */
export default function Text({
  variant = 'body',
  weight = typography[variant].weight,
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) {
  const { locale, direction } = useLanguage();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[
        getFontStyle(typography[variant], weight, locale),
        {
          color: colors[color],
          textAlign: isCentered ? 'center' : START_ALIGNMENT,
          writingDirection: direction,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
