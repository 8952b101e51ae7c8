import { I18nManager, StyleSheet } from 'react-native';
import Bar from 'react-native-progress/Bar';

import { useLanguage } from '../contexts/LanguageContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../theme';
import DirectionView from './DirectionView';

const ANNOUNCED_STEP = 0.25;

/** `label` is read by screen readers, which also hear each quarter of the progress. */
export default function ProgressBar({ fraction, label }) {
  const { direction, format } = useLanguage();
  const announcedFraction = Math.floor(fraction / ANNOUNCED_STEP) * ANNOUNCED_STEP;
  useAnnouncement(`${label} ${format.percent(announcedFraction)}`);

  // Bar fills in the direction that I18nManager had at launch.
  const barDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  return (
    <DirectionView
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      direction={barDirection}
      style={direction !== barDirection && styles.mirrored}
    >
      <Bar
        progress={fraction}
        width={null}
        height={4}
        borderWidth={0}
        borderRadius={2}
        color={colors.accent}
        unfilledColor={colors.track}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
