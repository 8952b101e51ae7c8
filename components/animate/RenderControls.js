import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { canRenderAnimation } from '../../modules/light-field/animation';
import { MAX_CONTROL_FONT_SCALE } from '../../theme';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Text from '../Text';
import { translateChoice } from './translateChoice';

/** Two caption lines, so that a notice or the progress can appear without moving the picture. */
export const STATUS_HEIGHT = 38;

function StatusLine({ options, motionProblem }) {
  const { t } = useLanguage();
  const notice = motionProblem && t(`animate.notices.${motionProblem}`);
  useAnnouncement(notice);
  const summary = t('animate.summary', {
    orientation: translateChoice(t, 'orientation', options.orientation),
    duration: translateChoice(t, 'durationS', options.durationS),
    format: translateChoice(t, 'format', options.format),
  });
  return (
    <View style={styles.status}>
      <Text
        variant={notice ? 'caption' : 'footnote'}
        color={notice ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        isCentered
      >
        {notice ?? summary}
      </Text>
    </View>
  );
}

/** The Render button, under a summary of the output or the reason why it cannot be rendered. */
export default function RenderControls({ options, motionProblem, errorCode, onRender }) {
  const { t } = useLanguage();
  return (
    <>
      {errorCode ? (
        <ErrorNotice code={errorCode} />
      ) : (
        <StatusLine options={options} motionProblem={motionProblem} />
      )}
      <Button
        label={t('animate.render')}
        isDisabled={!canRenderAnimation(options)}
        onPress={onRender}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: STATUS_HEIGHT, justifyContent: 'center' },
});
