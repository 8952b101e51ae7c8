import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { isInvalidFileCode } from '../utils/errorCodes';
import { translateError } from '../utils/translateError';
import Button from './Button';
import EmptyState from './EmptyState';
import ScreenFooter from './ScreenFooter';

const PERMANENT_ERROR_CODES = ['databaseTooNew', 'unsupportedGpu'];

/** Replaces a screen's content when it cannot work. `children` are further actions. */
export default function FatalError({ code, onRetry, children }) {
  const { t } = useLanguage();
  const { title, message } = translateError(t, code);
  const canRetry = !isInvalidFileCode(code) && !PERMANENT_ERROR_CODES.includes(code);
  useAnnouncement(title);
  return (
    <View style={styles.screen}>
      <EmptyState icon="warning-outline" title={title} message={message} />
      <ScreenFooter>
        {canRetry && <Button label={t('common.retry')} onPress={onRetry} />}
        {children}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
