import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useScreenTraits } from '../../hooks/useScreenTraits';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing, typography } from '../../theme';
import SegmentedControl from '../SegmentedControl';
import AdjustmentSlider from './AdjustmentSlider';
import FocusControls from './FocusControls';

const TABS = ['focus', 'adjust'];
const ADJUSTMENTS = ['brightness', 'contrast', 'saturation'];
const PANEL_HEIGHTS = { regular: 192, inlineLabels: 158 };

/** The height is the same for both tabs, so that the picture stays still when the tab changes. */
function usePanelHeight(hasInlineLabels) {
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  if (hasInlineLabels) return PANEL_HEIGHTS.inlineLabels;
  const labelGrowth = typography.footnote.lineHeight * (labelScale - 1);
  return PANEL_HEIGHTS.regular + ADJUSTMENTS.length * labelGrowth;
}

export default function EditorControls({ store, renderer }) {
  const { t } = useLanguage();
  const [tab, setTab] = useState('focus');
  const { hasInlineLabels } = useScreenTraits();
  const height = usePanelHeight(hasInlineLabels);
  return (
    <View style={styles.controls}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('editor.tools')}
          options={TABS.map((value) => ({ value, label: t(`editor.${value}Tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <View style={[styles.panel, { height }]}>
        {tab === 'focus' ? (
          <FocusControls store={store} renderer={renderer} />
        ) : (
          ADJUSTMENTS.map((name) => (
            <AdjustmentSlider
              key={name}
              store={store}
              name={name}
              isInline={hasInlineLabels}
              isDisabled={!renderer}
            />
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  tabs: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  panel: {
    justifyContent: 'space-evenly',
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
});
