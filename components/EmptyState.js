import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import Icon from './Icon';
import Mark from './Mark';
import Text from './Text';

const ICON_CIRCLE_SIZE = 88;

/** A centred explanation that fills a screen, under `icon` or else the app's mark. */
export default function EmptyState({ icon, title, message }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color="secondaryText" />
        </View>
      ) : (
        <Mark size={132} />
      )}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  title: { marginTop: spacing.xxl, marginBottom: spacing.sm },
  message: { maxWidth: 340 },
});
