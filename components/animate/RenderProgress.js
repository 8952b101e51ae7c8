import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { MAX_CONTROL_FONT_SCALE } from '../../theme';
import Button from '../Button';
import CancelButton from '../CancelButton';
import Dialog from '../Dialog';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import { STATUS_HEIGHT } from './RenderControls';

/** Asks before the header's or Android's back button abandons the render. */
function LeaveConfirmation() {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));
  if (!leaveAction) return null;

  const handleStay = () => setLeaveAction(null);
  return (
    <Dialog
      title={t('animate.stop.title')}
      message={t('animate.stop.message')}
      onDismiss={handleStay}
      actions={[
        <Button key="stay" variant="raised" label={t('animate.stop.keep')} onPress={handleStay} />,
        <Button
          key="leave"
          variant="danger"
          label={t('animate.stop.confirm')}
          onPress={() => navigation.dispatch(leaveAction)}
        />,
      ]}
    />
  );
}

/** Mounted while a render runs: shows its progress and Cancel, and keeps the screen awake. */
export default function RenderProgress({ fraction, onCancel }) {
  const { t, format } = useLanguage();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <View style={styles.status}>
        <View aria-hidden style={styles.labels}>
          <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('animate.rendering')}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            isTabular
          >
            {format.percent(fraction)}
          </Text>
        </View>
        <ProgressBar fraction={fraction} label={t('animate.rendering')} />
      </View>
      <CancelButton onPress={onCancel} />
      <LeaveConfirmation />
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: STATUS_HEIGHT, justifyContent: 'center', gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
