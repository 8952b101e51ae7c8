import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOutputActions } from '../../hooks/useOutputActions';
import { usePlayback } from '../../hooks/usePlayback';
import { colors, radii, spacing } from '../../theme';
import { isolateLeftToRight } from '../../utils/isolateLeftToRight';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import HeaderButton from '../HeaderButton';
import ScreenFooter from '../ScreenFooter';
import Text from '../Text';
import AnimationPlayer from './AnimationPlayer';
import PictureFrame from './PictureFrame';
import PlayButton from './PlayButton';
import { translateChoice } from './translateChoice';

/** Covers the screen with a rendered animation, its Save and Share buttons, and Edit in the header. */
export default function AnimationResult({ output, durationS, onEdit }) {
  const { t, format } = useLanguage();
  const navigation = useNavigation();
  const { saveOutput, shareOutput, permissionDialog } = useOutputActions();
  const [isPlaying, setIsPlaying] = usePlayback();
  const [isSaving, setIsSaving] = useState(false);
  useAnnouncement(t('animate.ready'));

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <HeaderButton label={t('animate.edit')} onPress={onEdit} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, onEdit, t]);

  async function handleSave() {
    setIsSaving(true);
    await saveOutput(output);
    setIsSaving(false);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.result]}>
      <PictureFrame aspectRatio={output.width / output.height} borderRadius={radii.card}>
        {() => (
          <>
            <View
              accessible
              role="img"
              aria-label={t('animate.result')}
              style={StyleSheet.absoluteFill}
            >
              <AnimationPlayer output={output} isPlaying={isPlaying} />
            </View>
            <PlayButton isPlaying={isPlaying} onChange={setIsPlaying} />
          </>
        )}
      </PictureFrame>
      <ScreenFooter>
        <Text variant="footnote" color="secondaryText" isCentered style={styles.summary}>
          {t('animate.resultSummary', {
            dimensions: isolateLeftToRight(`${output.width} × ${output.height}`),
            duration: translateChoice(t, 'durationS', durationS),
            size: format.bytes(output.sizeBytes),
          })}
        </Text>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('animate.saveToLibrary')}
            isBusy={isSaving}
            onPress={handleSave}
          />
          <Button
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareOutput(output)}
          />
        </ButtonRow>
      </ScreenFooter>
      {permissionDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: spacing.sm, backgroundColor: colors.background },
  summary: { paddingVertical: spacing.sm },
});
