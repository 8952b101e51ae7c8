import { useNavigation } from '@react-navigation/native';

import { useEntitlement } from '../../contexts/EntitlementContext';
import { useImportJob, useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCameraWaitMessage } from '../../hooks/useCameraWaitMessage';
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
  const waitMessage = useCameraWaitMessage(job);
  const handleCancel = () => removeJob(job.id);
  useImportPaywall(Boolean(job?.isBlocked), handleCancel);

  const quotaNote =
    isNextImportFree && !photo.isFreeImport ? t('photoDetail.usesFreeImport') : null;

  const connectButton = (
    <Button
      icon="wifi"
      label={t('photoDetail.connectToImport')}
      onPress={() => navigation.navigate('Connect')}
    />
  );

  if (job && !job.isBlocked && !isJobFinished(job)) {
    const note = job.status === 'retrying' ? t('photoDetail.retryingMessage') : quotaNote;
    return (
      <>
        <ImportProgress job={job} note={waitMessage ?? note} />
        {waitMessage && connectButton}
        <CancelButton onPress={handleCancel} />
      </>
    );
  }

  const errorNotice = job?.status === 'failed' ? <ErrorNotice code={job.errorCode} /> : null;
  if (!isCameraConnected) {
    return (
      <>
        {errorNotice ?? <Notice message={t('photoDetail.disconnected')} />}
        {connectButton}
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
