import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { sizes, spacing } from '../../theme';
import SegmentedControl from '../SegmentedControl';
import AdjustmentSlider from './AdjustmentSlider';
import FocusControls from './FocusControls';

const TABS = ['focus', 'adjust'];
const ADJUSTMENTS = ['brightness', 'contrast', 'saturation'];
/** Fixed, so that the picture stays still when the tab changes. Larger text scrolls. */
const PANEL_HEIGHT = 192;

export default function EditorControls({ store, renderer }) {
  const { t } = useLanguage();
  const [tab, setTab] = useState('focus');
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
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.sliders}
      >
        {tab === 'focus' ? (
          <FocusControls store={store} renderer={renderer} />
        ) : (
          ADJUSTMENTS.map((name) => (
            <AdjustmentSlider key={name} store={store} name={name} isDisabled={!renderer} />
          ))
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  tabs: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  panel: { height: PANEL_HEIGHT, flexGrow: 0, marginBottom: -spacing.xs },
  sliders: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
});
