import { useNavigation } from '@react-navigation/native';

import { useEntitlement } from '../../contexts/EntitlementContext';
import { useImportJob, useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useImportPaywall } from '../../hooks/useImportPaywall';
import { isJobFinished } from '../../models/importJob';
import Button from '../Button';
import CancelButton from '../CancelButton';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import Text from '../Text';
import ImportProgress from './ImportProgress';

/** Starts, follows, cancels and retries the import of one camera photo. */
export default function ImportActions({ photo, isCameraConnected }) {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const { isNextImportFree } = useEntitlement();
  const { enqueuePhotos, removeJob } = useImports();
  const job = useImportJob(photo.id);
  const handleCancel = () => removeJob(job.id);
  useImportPaywall(Boolean(job?.isBlocked), handleCancel);

  const quotaNote =
    isNextImportFree && !photo.isFreeImport ? t('photoDetail.usesFreeImport') : null;

  function getProgressNote() {
    if (job.status === 'retrying') return t('photoDetail.retryingMessage');
    return job.status === 'queued' && !isCameraConnected ? t('queue.pausedMessage') : quotaNote;
  }

  if (job && !job.isBlocked && !isJobFinished(job)) {
    return (
      <>
        <ImportProgress job={job} note={getProgressNote()} />
        <CancelButton onPress={handleCancel} />
      </>
    );
  }

  const errorNotice = job?.status === 'failed' ? <ErrorNotice code={job.errorCode} /> : null;
  if (!isCameraConnected) {
    return (
      <>
        {errorNotice ?? <Notice message={t('photoDetail.disconnected')} />}
        <Button
          icon="wifi"
          label={t('photoDetail.connectToImport')}
          onPress={() => navigation.navigate('Connect')}
        />
      </>
    );
  }

  return (
    <>
      {errorNotice}
      {!errorNotice && quotaNote && (
        <Text variant="footnote" color="secondaryText" isCentered>
          {quotaNote}
        </Text>
      )}
      <Button
        icon="download-outline"
        label={t(errorNotice ? 'common.retry' : 'photoDetail.import')}
        onPress={() => enqueuePhotos([photo])}
      />
    </>
  );
}
