import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { spacing } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

const BENEFITS = [
  { key: 'imports', icon: 'infinite' },
  { key: 'photos', icon: 'image-outline' },
  { key: 'animations', icon: 'film-outline' },
];

export default function BenefitList({ isCompact }) {
  const { t } = useLanguage();
  return (
    <Card>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={[styles.row, isCompact && styles.compactRow]}>
          <Icon name={icon} size={24} color="accent" isInline />
          <View style={styles.texts}>
            <Text weight={600}>{t(`paywall.benefits.${key}.title`)}</Text>
            <Text variant="footnote" color="secondaryText">
              {t(`paywall.benefits.${key}.subtitle`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactRow: { paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
