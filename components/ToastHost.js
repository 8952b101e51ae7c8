import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, sizes, spacing } from '../theme';
import HeaderButton from './HeaderButton';
import Icon from './Icon';
import Text from './Text';

/** Clears the tallest header, Gallery's, whose counter changes as an import's toast appears. */
const HEADER_CLEARANCE = 100;

function renderToast({ type, isVisible, text1: title, text2: message, props: { action }, hide }) {
  // The library keeps a hidden toast mounted, where a screen reader would find it.
  if (!isVisible) return null;
  const isError = type === 'error';

  function handleAction() {
    hide();
    action.onPress();
  }

  return (
    <View style={[styles.toast, action && styles.toastWithAction]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
        size={20}
      />
      <View style={styles.texts}>
        <Text variant="footnote" weight={500}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="footnote" color="secondaryText">
            {message}
          </Text>
        )}
      </View>
      {action && <HeaderButton label={action.label} color="accent" onPress={handleAction} />}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.touchTarget,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  toastWithAction: { paddingEnd: spacing.xs },
  texts: { flexShrink: 1, paddingVertical: spacing.md },
});
