import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, spacing, typography } from '../../theme';
import Text from '../Text';

/** The yearly price and the renewal terms. `displayPrice` is null while it is unknown. */
export default function PriceSummary({ displayPrice, isLoading }) {
  const { t } = useLanguage();
  return (
    <View accessible style={styles.summary}>
      {displayPrice ? (
        <View style={[styles.row, styles.priceRow]}>
          <Text variant="title">{displayPrice}</Text>
          <Text color="secondaryText">{t('paywall.perYear')}</Text>
        </View>
      ) : (
        <View style={styles.row}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
          <Text weight={600} color={isLoading ? 'secondaryText' : 'text'}>
            {t(isLoading ? 'paywall.loadingPrice' : 'paywall.yearlySubscription')}
          </Text>
        </View>
      )}
      <Text variant="caption" weight={400} color="secondaryText" isCentered>
        {t('paywall.renewal')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.xs },
  row: {
    minHeight: typography.title.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  priceRow: { alignItems: 'baseline' },
});
