import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useScreenTraits } from '../hooks/useScreenTraits';
import { colors, radii, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';

const TONES = {
  error: { icon: 'alert-circle', iconColor: 'danger', backgroundColor: colors.dangerSurface },
  info: { icon: 'information-circle', iconColor: 'accent', backgroundColor: colors.surface },
};

/** An inline message that screen readers announce when it appears. */
export default function Notice({ tone = 'info', title, message }) {
  const { icon, iconColor, backgroundColor } = TONES[tone];
  const { hasLargeText } = useScreenTraits();
  useAnnouncement([title, message].filter(Boolean).join('\n'));
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor }]}>
      {!hasLargeText && <Icon name={icon} color={iconColor} />}
      <View style={styles.texts}>
        {title && <Text weight={600}>{title}</Text>}
        {message && (
          <Text variant="footnote" color="secondaryText">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
