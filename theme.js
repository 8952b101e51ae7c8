import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme } from 'react-native-paper';

export const colors = {
  background: '#0B0B0D',
  surface: '#17171A',
  raisedSurface: '#232328',
  divider: '#26262B',
  track: '#35353C',
  inactiveBar: '#4A4A52',
  text: '#F5F5F7',
  secondaryText: '#A3A3AB',
  accent: '#FFAC32',
  accentSurface: '#33260F',
  onAccent: '#1A1102',
  success: '#4CD27D',
  danger: '#FF6B60',
  dangerSurface: '#271617',
  /** Behind text on a photo: keeps a contrast of 4.5:1 over white. */
  overlay: 'rgba(11, 11, 13, 0.72)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 16, gridGap: 2 };

export const radii = { control: 12, button: 14, card: 16, sheet: 24, round: 999 };

export const sizes = { button: 52, touchTarget: 48, maxContentWidth: 560 };

export const opacities = { pressed: 0.6, disabled: 0.4 };

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export const fontFamilyByWeight = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

/** `maxScale` limits the system font scale: large text needs less enlargement. */
export const typography = {
  display: { fontSize: 30, lineHeight: 36, weight: 700, letterSpacing: -0.6, maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 30, weight: 700, letterSpacing: -0.4, maxScale: 1.5 },
  dialogTitle: { fontSize: 20, lineHeight: 26, weight: 700, letterSpacing: -0.3, maxScale: 1.7 },
  headline: { fontSize: 17, lineHeight: 22, weight: 600, letterSpacing: -0.1, maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, weight: 400, letterSpacing: 0, maxScale: 2 },
  footnote: { fontSize: 14, lineHeight: 20, weight: 400, letterSpacing: 0, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500, letterSpacing: 0, maxScale: 2 },
  badge: { fontSize: 11, lineHeight: 13, weight: 500, letterSpacing: 0, maxScale: 1.3 },
};

/** The limit of the system font scale for icons, and for controls that do not scroll. */
export const MAX_CONTROL_FONT_SCALE = 1.5;

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.text,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.background,
  },
};

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};
