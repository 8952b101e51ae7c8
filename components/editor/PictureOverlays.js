import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { FULL_CROP, getZoom } from '../../models/viewport';
import { colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import Icon from '../Icon';
import Pill from '../Pill';
import Text from '../Text';
import Touchable from '../Touchable';

const CHIP_SIZE = 36;

/** The labels and buttons on top of the Editor's picture. */
export default function PictureOverlays({ store, isReady }) {
  const { t } = useLanguage();
  const isComparing = useStoreValue(store, (state) => state.isComparing);
  const showsDepthOverlay = useStoreValue(store, (state) => state.showsDepthOverlay);
  const zoom = useStoreValue(store, (state) => Math.ceil(getZoom(state.crop) * 10) / 10);

  if (!isReady || isComparing) {
    return (
      <Pill isOverlay style={styles.status}>
        {!isReady && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Text variant="caption">{t(isReady ? 'editor.original' : 'editor.opening')}</Text>
      </Pill>
    );
  }

  return (
    <>
      {zoom > 1 && (
        <Touchable
          aria-label={t('editor.resetZoom')}
          style={[styles.target, styles.zoomTarget]}
          onPress={() => store.setState({ crop: FULL_CROP })}
        >
          <View style={[styles.chip, styles.zoomChip]}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} isTabular>
              {t('editor.zoom', { zoom })}
            </Text>
          </View>
        </Touchable>
      )}
      <Touchable
        role="switch"
        aria-label={t('editor.depthOverlay')}
        aria-checked={showsDepthOverlay}
        style={[styles.target, styles.depthTarget]}
        onPress={() => store.setState({ showsDepthOverlay: !showsDepthOverlay })}
      >
        <View style={[styles.chip, showsDepthOverlay && styles.activeChip]}>
          <Icon name="layers-outline" size={20} color={showsDepthOverlay ? 'onAccent' : 'text'} />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    top: spacing.md,
    minHeight: CHIP_SIZE,
    alignSelf: 'center',
    borderRadius: radii.round,
  },
  target: {
    position: 'absolute',
    bottom: spacing.xs,
    padding: (sizes.touchTarget - CHIP_SIZE) / 2,
  },
  zoomTarget: { start: spacing.xs },
  depthTarget: { end: spacing.xs },
  chip: {
    minWidth: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
  zoomChip: { paddingHorizontal: spacing.md },
  activeChip: { backgroundColor: colors.accent },
});
