import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { showToast } from '../../utils/toast';
import ImportSummaryDialog from './ImportSummaryDialog';
import QueueCard from './QueueCard';

/**
 * Reports a finished queue: a toast if everything was imported, a card beside the marked tiles if
 * camera photos failed, and otherwise the summary.
 */
export default function ImportResult({ jobs }) {
  const { t } = useLanguage();
  const { dismissJobs } = useImports();
  const isFocused = useIsFocused();
  const [showsDetails, setShowsDetails] = useState(false);
  const importedCount = jobs.filter((job) => job.status === 'imported').length;
  const failedJobs = jobs.filter((job) => job.status === 'failed');
  const isFullSuccess = importedCount === jobs.length;
  const handleDismiss = () => dismissJobs(jobs);

  useEffect(() => {
    if (!isFocused || !isFullSuccess) return;
    showToast(t('queue.imported', { count: importedCount }));
    dismissJobs(jobs);
  }, [isFocused, isFullSuccess, importedCount, jobs, dismissJobs, t]);

  if (!isFocused || isFullSuccess) return null;
  if (showsDetails || !failedJobs.some((job) => job.source === 'camera')) {
    return (
      <ImportSummaryDialog
        importedCount={importedCount}
        duplicateCount={jobs.length - importedCount - failedJobs.length}
        failedJobs={failedJobs}
        onDismiss={handleDismiss}
      />
    );
  }
  return (
    <QueueCard
      title={t('queue.failed', { count: failedJobs.length })}
      message={t('queue.importedOfTotal', { imported: importedCount, total: jobs.length })}
      action={{ label: t('queue.details'), onPress: () => setShowsDetails(true) }}
      closeAction={{ label: t('common.close'), onPress: handleDismiss }}
    />
  );
}
