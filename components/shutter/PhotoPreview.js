import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii, spacing } from '../../theme';
import Icon from '../Icon';
import Pill from '../Pill';
import Text from '../Text';
import Thumbnail from '../Thumbnail';
import Touchable from '../Touchable';

/** The selected photo with its capture time, or a placeholder while the roll is empty. */
export default function PhotoPreview({ photo, size, isLatest, hasFailed, onPress }) {
  const { t, format } = useLanguage();

  if (!photo) {
    return (
      <View style={[styles.frame, styles.placeholder, { width: size, minHeight: size }]}>
        <Icon name="aperture-outline" size={44} color="secondaryText" />
        <Text variant="footnote" color="secondaryText" isCentered>
          {t('shutter.empty')}
        </Text>
      </View>
    );
  }

  const { capturedAt } = photo;
  const time = isToday(capturedAt) ? format.time(capturedAt) : format.day(capturedAt);
  return (
    <Touchable
      aria-label={t('shutter.openPhoto', { time: format.dateTime(capturedAt) })}
      onPress={onPress}
    >
      <Thumbnail
        photo={photo}
        hasFailed={hasFailed}
        style={[styles.frame, { width: size, height: size }]}
      >
        <View style={styles.captionArea}>
          <Pill isOverlay>
            <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.caption}>
              {isLatest && isToday(capturedAt) ? t('shutter.lastPhoto', { time }) : time}
            </Text>
          </Pill>
        </View>
      </Thumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sheet },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  captionArea: { position: 'absolute', start: 10, end: 10, bottom: 10, alignItems: 'flex-start' },
  caption: { flexShrink: 1 },
});
