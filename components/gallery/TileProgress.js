import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useImportJob } from '../../contexts/ImportsContext';
import { getJobFraction, hasJobSucceeded } from '../../models/importJob';
import { colors } from '../../theme';
import Icon from '../Icon';

const SIZE = 42;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 19, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Dims a tile while its photo is in the import queue, and marks a failed import. */
export default function TileProgress({ photoId }) {
  const job = useImportJob(photoId);
  if (!job || hasJobSucceeded(job)) return null;

  return (
    <View style={styles.overlay}>
      {job.status === 'failed' ? (
        <Icon name="alert-circle" size={32} color="danger" />
      ) : (
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          <Circle {...RING} stroke={colors.text} strokeOpacity={0.3} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeDasharray={[getJobFraction(job) * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  ring: { transform: [{ rotate: '-90deg' }] },
});
