import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useLanguage } from '../contexts/LanguageContext';
import { colors, radii, spacing } from '../theme';
import ButtonRow from './ButtonRow';
import Text from './Text';

/**
 * A modal question; mount it to show it. `actions` is an array of keyed Buttons. Paper renders
 * `children` at the app's root, outside the navigator.
 */
export default function Dialog({ title, message, actions, onDismiss, children }) {
  const { t } = useLanguage();
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.container}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="dialogTitle">
              {title}
            </Text>
            {children}
            {message && <Text color="secondaryText">{message}</Text>}
          </ScrollView>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { width: '92%', maxWidth: 420, maxHeight: '85%', alignSelf: 'center' },
  dialog: {
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
  },
  content: { gap: spacing.sm },
});
