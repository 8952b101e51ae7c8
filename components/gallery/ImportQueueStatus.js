import { useImportQueue, useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useImportPaywall } from '../../hooks/useImportPaywall';
import ImportResult from './ImportResult';
import QueueCard from './QueueCard';
import WaitingQueue from './WaitingQueue';

export default function ImportQueueStatus() {
  const { t, format } = useLanguage();
  const { status, jobs, finishedCount, fraction, secondsLeft } = useImportQueue();
  const { cancelUnfinishedJobs } = useImports();
  useImportPaywall(status === 'blocked');

  const closeAction = { label: t('queue.stop'), onPress: cancelUnfinishedJobs };

  switch (status) {
    case 'running':
      return (
        <QueueCard
          title={t('queue.running', { position: finishedCount + 1, total: jobs.length })}
          message={secondsLeft ? format.timeLeft(secondsLeft) : t('queue.estimating')}
          fraction={fraction}
          closeAction={closeAction}
        />
      );
    case 'paused':
    case 'blocked':
      return <WaitingQueue closeAction={closeAction} />;
    case 'finished':
      return <ImportResult jobs={jobs} />;
    default:
      return null;
  }
}
