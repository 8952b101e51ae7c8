import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { colors, radii, spacing } from '../../theme';
import Card from '../Card';
import Text from '../Text';

export default function ConnectSteps() {
  const { t, format } = useLanguage();
  const steps = [
    { title: t('connect.steps.turnOn.title'), detail: t('connect.steps.turnOn.detail') },
    { title: t('connect.steps.join.title'), detail: t('connect.steps.join.detail') },
    { title: t('connect.steps.comeBack.title') },
  ];
  return (
    <Card>
      {steps.map(({ title, detail }, index) => (
        <View key={title} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="footnote" weight={600} color="accent" maxFontSizeMultiplier={1.3}>
              {format.number(index + 1)}
            </Text>
          </View>
          <View style={styles.texts}>
            <Text weight={600}>{title}</Text>
            {detail && (
              <Text variant="footnote" color="secondaryText">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
});
