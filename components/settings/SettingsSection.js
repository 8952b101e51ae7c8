import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Card from '../Card';
import Text from '../Text';

export default function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="caption" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.lg },
});
