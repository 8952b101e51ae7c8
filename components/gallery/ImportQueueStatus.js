import { useImportQueue, useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useImportPaywall } from '../../hooks/useImportPaywall';
import { usePaywall } from '../../hooks/usePaywall';
import ImportResult from './ImportResult';
import QueueCard from './QueueCard';

export default function ImportQueueStatus() {
  const { t, format } = useLanguage();
  const { status, jobs, finishedCount, fraction, secondsLeft } = useImportQueue();
  const { cancelUnfinishedJobs } = useImports();
  const requestPro = usePaywall();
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
      return (
        <QueueCard
          title={t('queue.paused')}
          message={t('queue.pausedMessage')}
          fraction={fraction}
          closeAction={closeAction}
        />
      );
    case 'blocked':
      return (
        <QueueCard
          title={t('queue.blocked', { count: jobs.length - finishedCount })}
          message={t('queue.blockedMessage')}
          action={{ label: t('queue.getPro'), onPress: () => requestPro('import') }}
          closeAction={closeAction}
        />
      );
    case 'finished':
      return <ImportResult jobs={jobs} />;
    default:
      return null;
  }
}
