import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useLanguage } from '../contexts/LanguageContext';
import { colors, radii, sizes, spacing } from '../theme';
import IconButton from './IconButton';
import ScreenFooter from './ScreenFooter';
import Text from './Text';

/** A modal panel at the bottom of the screen; mount it to show it. */
export default function Sheet({ title, footer, onClose, children }) {
  const { t } = useLanguage();
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.modal}
        contentContainerStyle={styles.sheet}
        onDismiss={onClose}
      >
        <View style={styles.header}>
          <Text role="heading" variant="headline" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        <ScreenFooter>{footer}</ScreenFooter>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '92%',
    alignSelf: 'center',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
});
