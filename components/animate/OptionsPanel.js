import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useScreenTraits } from '../../hooks/useScreenTraits';
import {
  ANIMATION_CHOICES,
  hasPerspectiveMove,
  PERSPECTIVE_PATHS,
} from '../../modules/light-field/animation';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../../theme';
import SegmentedControl from '../SegmentedControl';
import Text from '../Text';
import ChoiceTiles from './ChoiceTiles';
import TabBar from './TabBar';
import { translateChoice } from './translateChoice';

// Each tab has one row of tiles and two segmented controls, so the picture above never moves.
const OPTIONS_BY_TAB = {
  motion: ['path', 'strength', 'focusMode'],
  output: ['orientation', 'durationS', 'format'],
};

const TILES_BY_OPTION = {
  path: PERSPECTIVE_PATHS,
  orientation: {
    landscape: { icon: 'tablet-landscape-outline' },
    vertical: { icon: 'phone-portrait-outline' },
  },
};

/** `isInline` puts the label beside a segmented control, and omits that of the tiles. */
function OptionRow({ name, isInline, ...controlProps }) {
  const { t } = useLanguage();
  const label = t(`animate.options.${name}`);
  const tiles = TILES_BY_OPTION[name];
  const Control = tiles ? ChoiceTiles : SegmentedControl;
  const choices = ANIMATION_CHOICES[name].map((value) => ({
    value,
    label: translateChoice(t, name, value),
    icon: tiles?.[value].icon,
  }));
  const control = (
    <Control label={label} options={choices} isProportional={isInline} {...controlProps} />
  );
  if (isInline && tiles) return control;

  return (
    <View style={[styles.row, isInline && styles.inlineRow]}>
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        numberOfLines={1}
        style={isInline && styles.inlineLabel}
      >
        {label}
      </Text>
      <View style={isInline && styles.inlineControl}>{control}</View>
    </View>
  );
}

function OptionsPanel({ options, isDisabled, onChange }) {
  const { t } = useLanguage();
  const [tabName, setTabName] = useState('motion');
  const { hasInlineLabels } = useScreenTraits();
  const tabs = Object.keys(OPTIONS_BY_TAB).map((name) => ({
    name,
    label: t(`animate.tabs.${name}`),
  }));
  return (
    <View style={styles.panel}>
      <TabBar tabs={tabs} selectedName={tabName} onSelect={setTabName} />
      <ScrollView
        key={tabName}
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={[styles.rows, hasInlineLabels && styles.inlineRows]}
      >
        {OPTIONS_BY_TAB[tabName].map((name) => (
          <OptionRow
            key={name}
            name={name}
            isInline={hasInlineLabels}
            value={options[name]}
            isDisabled={isDisabled || (name === 'strength' && !hasPerspectiveMove(options))}
            onChange={(value) => onChange(name, value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

// Progress renders the screen once for every encoded frame.
export default memo(OptionsPanel);

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  rows: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
  row: { gap: 6 },
  inlineRows: { gap: 6, paddingTop: spacing.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { width: 86 },
  inlineControl: { flex: 1 },
});
