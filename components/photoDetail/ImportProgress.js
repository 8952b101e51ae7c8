import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { getJobFraction } from '../../models/importJob';
import { spacing } from '../../theme';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

function describeProgress(t, format, { status, receivedBytes, totalBytes, secondsLeft }) {
  if (!totalBytes || status === 'queued') return '';
  const byteText = t('photoDetail.progress', {
    received: format.bytes(receivedBytes),
    total: format.bytes(totalBytes),
  });
  return status === 'downloading' && secondsLeft
    ? `${byteText} · ${format.timeLeft(secondsLeft)}`
    : byteText;
}

/** The progress of one unfinished ImportJob, above an optional `note`. */
export default function ImportProgress({ job, note }) {
  const { t, format } = useLanguage();
  const title = t(`photoDetail.status.${job.status}`);
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text weight={600}>{title}</Text>
        <Text variant="footnote" color="secondaryText" isTabular>
          {describeProgress(t, format, job)}
        </Text>
      </View>
      <ProgressBar fraction={getJobFraction(job)} label={title} />
      {note && (
        <Text variant="footnote" color="secondaryText">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
