import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../contexts/EntitlementContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { usePaywall } from '../../hooks/usePaywall';
import { FREE_IMPORT_LIMIT } from '../../models/quota';
import { sizes, spacing } from '../../theme';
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

  return (
    <View style={styles.row}>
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
            maxFontSizeMultiplier={1.5}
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
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '60%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  shrinking: { flexShrink: 1 },
});
