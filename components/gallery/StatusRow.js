import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../contexts/EntitlementContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { usePaywall } from '../../hooks/usePaywall';
import { useScreenTraits } from '../../hooks/useScreenTraits';
import { FREE_IMPORT_LIMIT } from '../../models/quota';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../../theme';
import ConnectionPill from '../ConnectionPill';
import Pill from '../Pill';
import Text from '../Text';
import Touchable from '../Touchable';

/** The connection state and the free-import counter. */
export default function StatusRow() {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const { isPro, freeImportsLeft } = useEntitlement();
  const requestPro = usePaywall();
  const { hasLargeText } = useScreenTraits();

  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      <Touchable style={styles.target} onPress={() => navigation.navigate('Connect')}>
        <ConnectionPill />
      </Touchable>
      <Touchable
        style={[styles.target, styles.shrinking]}
        onPress={() => (isPro ? navigation.navigate('Settings') : requestPro('settings'))}
      >
        <Pill>
          <Text
            variant="caption"
            color="accent"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            isTabular
            isCentered
            style={styles.shrinking}
          >
            {isPro
              ? t('gallery.pro')
              : t('gallery.freeImportsLeft', { left: freeImportsLeft, limit: FREE_IMPORT_LIMIT })}
          </Text>
        </Pill>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  wrappingRow: { flexWrap: 'wrap' },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
