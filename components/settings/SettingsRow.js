import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { colors, opacities, sizes, spacing } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

/** `color` is a key of `colors` for the icon and title. `accessory` is an element at the end. */
export default function SettingsRow({
  icon,
  title,
  value,
  color,
  accessory,
  isBusy = false,
  isDisabled = false,
  onPress,
  ...itemProps
}) {
  return (
    <List.Item
      // Screen readers would announce an item without onPress as disabled.
      accessible={Boolean(onPress)}
      role={onPress && 'button'}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      left={() => icon && <Icon name={icon} color={color ?? 'secondaryText'} isInline />}
      title={() => (
        <View accessible={!onPress} style={styles.texts}>
          <Text color={color}>{title}</Text>
          {value && (
            <Text variant="footnote" color="secondaryText">
              {value}
            </Text>
          )}
        </View>
      )}
      right={() =>
        isBusy ? <ActivityIndicator aria-hidden color={colors.secondaryText} /> : accessory
      }
      style={[styles.item, isDisabled && styles.disabled]}
      containerStyle={styles.container}
      contentStyle={styles.content}
      onPress={onPress}
      {...itemProps}
    />
  );
}

/* eslint-disable no-restricted-syntax -- Resets Paper's paddings, which ignore the direction. */
const styles = StyleSheet.create({
  item: { minHeight: sizes.button, justifyContent: 'center', paddingRight: 0 },
  container: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  content: { paddingLeft: 0 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  disabled: { opacity: opacities.disabled },
});
