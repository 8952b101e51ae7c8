import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing } from '../../theme';
import HeaderButton from '../HeaderButton';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

/** `fraction` adds a progress bar. `action` (optional) and `closeAction` are `{ label, onPress }`. */
export default function QueueCard({ title, message, fraction, action, closeAction }) {
  const hasProgress = fraction !== undefined;
  useAnnouncement(hasProgress ? null : title);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text
            variant="footnote"
            weight={600}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            isTabular
          >
            {title}
          </Text>
          <Text
            variant="footnote"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            isTabular
          >
            {message}
          </Text>
        </View>
        {action && <HeaderButton color="accent" {...action} />}
        <IconButton icon="close" color="secondaryText" {...closeAction} />
      </View>
      {hasProgress && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={title} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  texts: { flex: 1 },
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
