import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { colors, radii, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';

const ICONS = {
  onCamera: { name: 'camera-outline' },
  onPhone: { name: 'phone-portrait-outline', color: 'accent' },
  deletedFromCamera: { name: 'archive-outline' },
};

/** Says where a photo is, in the bottom start corner of its thumbnail. */
export default function StateBadge({ state, inset = 6 }) {
  const { t } = useLanguage();
  return (
    <View style={[styles.corner, { start: inset, end: inset, bottom: inset }]}>
      <View style={styles.badge}>
        <Icon size={13} {...ICONS[state]} />
        <Text variant="badge" style={styles.label}>
          {t(`gallery.badges.${state}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', flexDirection: 'row' },
  badge: {
    minHeight: 22,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
  label: { flexShrink: 1 },
});
