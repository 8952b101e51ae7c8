const MIN_MEASURED_MS = 1000;

/**
 * Estimates the time left from the rate at which jobs progress. Work is measured in jobs, because a
 * real roll lists no sizes and one camera's photos are all about the same size.
 */
export function createTimeEstimator() {
  let measuredMs = 0;
  let measuredJobCount = 0;
  let previousSample = null;

  return {
    /** Records that the current job has reached `fraction`. */
    addSample(fraction) {
      const sample = { timeMs: Date.now(), fraction };
      if (previousSample) {
        measuredMs += sample.timeMs - previousSample.timeMs;
        measuredJobCount += fraction - previousSample.fraction;
      }
      previousSample = sample;
    },
    /** Excludes the time until the next sample, as between jobs or during a reconnection. */
    skipInterval() {
      previousSample = null;
    },
    /** Returns null until enough progress has been measured. */
    getSecondsLeft(remainingJobCount) {
      if (measuredMs < MIN_MEASURED_MS || measuredJobCount <= 0) return null;
      return Math.round((remainingJobCount * measuredMs) / measuredJobCount / 1000);
    },
  };
}
