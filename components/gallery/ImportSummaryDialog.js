import { StyleSheet, View } from 'react-native';

import { useImports } from '../../contexts/ImportsContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { canRetryJob } from '../../models/importJob';
import { spacing } from '../../theme';
import { translateError } from '../../utils/translateError';
import Button from '../Button';
import Dialog from '../Dialog';
import Icon from '../Icon';
import Text from '../Text';

function SummaryRow({ icon, iconColor, title, children }) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={iconColor} isInline />
      <View style={styles.texts}>
        <Text weight={500}>{title}</Text>
        {children}
      </View>
    </View>
  );
}

function FailureRow({ errorCode, jobs }) {
  const { t } = useLanguage();
  const { title, message } = translateError(t, errorCode);
  return (
    <SummaryRow icon="alert-circle" iconColor="danger" title={title}>
      <Text variant="footnote" color="secondaryText">
        {message}
      </Text>
      <Text variant="caption">{jobs.map((job) => job.name).join('\n')}</Text>
    </SummaryRow>
  );
}

/** What was imported, what was already on the phone, and each refusal under its cause. */
export default function ImportSummaryDialog({
  importedCount,
  duplicateCount,
  failedJobs,
  onDismiss,
}) {
  const { t } = useLanguage();
  const { retryFailedJobs } = useImports();
  const errorCodes = [...new Set(failedJobs.map((job) => job.errorCode))];

  return (
    <Dialog
      title={t(importedCount > 0 ? 'queue.summaryTitle' : 'queue.nothingImported')}
      actions={[
        <Button key="done" variant="raised" label={t('common.done')} onPress={onDismiss} />,
        failedJobs.some(canRetryJob) && (
          <Button key="retry" label={t('common.retry')} onPress={retryFailedJobs} />
        ),
      ]}
      onDismiss={onDismiss}
    >
      {importedCount > 0 && (
        <SummaryRow
          icon="checkmark-circle"
          iconColor="success"
          title={t('queue.imported', { count: importedCount })}
        />
      )}
      {duplicateCount > 0 && (
        <SummaryRow
          icon="copy-outline"
          iconColor="secondaryText"
          title={t('queue.duplicates', { count: duplicateCount })}
        />
      )}
      {errorCodes.map((errorCode) => (
        <FailureRow
          key={errorCode}
          errorCode={errorCode}
          jobs={failedJobs.filter((job) => job.errorCode === errorCode)}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
