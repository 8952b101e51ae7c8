import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { listAnimationJobs } from '../database/animationJobs';
import { getJobOptions } from '../models/animationJob';
import { createDefaultAnimationOptions } from '../modules/light-field/animation';

/**
 * Returns `[options, setOption]`. The options start as those of the photo's latest job, or as its
 * model's defaults. Like a state setter, `setOption(name, value)` also accepts a function.
 */
export function useAnimationOptions(photo) {
  const { database } = useServices();
  const [defaults] = useState(() => createDefaultAnimationOptions(photo.model));
  const [options, setOptions] = useState(defaults);

  useEffect(() => {
    function restoreOptions(jobs) {
      if (jobs.length === 0) return;
      setOptions((current) => (current === defaults ? getJobOptions(jobs.at(-1)) : current));
    }
    // If the jobs cannot be read, the defaults remain.
    listAnimationJobs(database, photo.id).then(restoreOptions, () => {});
  }, [database, defaults, photo.id]);

  const setOption = useCallback((name, value) => {
    setOptions((current) => ({
      ...current,
      [name]: typeof value === 'function' ? value(current[name]) : value,
    }));
  }, []);

  return [options, setOption];
}
