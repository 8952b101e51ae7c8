import { useNavigation } from '@react-navigation/native';

import { useCameraSession } from '../../contexts/CameraSessionContext';
import { useImportQueue } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCameraWaitMessage } from '../../hooks/useCameraWaitMessage';
import { usePaywall } from '../../hooks/usePaywall';
import { isJobFinished } from '../../models/importJob';
import ImportResult from './ImportResult';
import QueueCard from './QueueCard';

/** The card of a paused or blocked queue, and the result of the files that finished meanwhile. */
export default function WaitingQueue({ closeAction }) {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const session = useCameraSession();
  const requestPro = usePaywall();
  const { status, jobs, fraction } = useImportQueue();
  const waitingJobs = jobs.filter((job) => !isJobFinished(job));
  const fileJobs = jobs.filter((job) => job.source === 'files');
  const waitMessage = useCameraWaitMessage(waitingJobs[0]);
  // Gallery has its own Connect button only while no camera is connected.
  const cameraAction = { label: t('queue.details'), onPress: () => navigation.navigate('Connect') };

  return (
    <>
      {status === 'blocked' ? (
        <QueueCard
          title={t('queue.blocked', { count: waitingJobs.length })}
          message={t('queue.blockedMessage')}
          action={{ label: t('queue.getPro'), onPress: () => requestPro('import') }}
          closeAction={closeAction}
        />
      ) : (
        <QueueCard
          title={t('queue.paused')}
          message={waitMessage ?? t('queue.estimating')}
          fraction={fraction}
          action={session.state === 'connected' ? cameraAction : null}
          closeAction={closeAction}
        />
      )}
      {fileJobs.length > 0 && fileJobs.every(isJobFinished) && <ImportResult jobs={fileJobs} />}
    </>
  );
}
