import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import CloseButton from '../components/paywall/CloseButton';
import ScreenLayout from '../components/ScreenLayout';
import Text from '../components/Text';
import { useLanguage } from '../contexts/LanguageContext';
import { spacing } from '../theme';

const SECTIONS_BY_PAGE = {
  terms: ['licence', 'free', 'pro', 'cancellation', 'warranty', 'trademarks'],
  privacy: ['storage', 'network', 'purchases', 'library', 'sharing'],
};

/** The Paywall passes `isModal`, because iOS presents a screen above a modal as another modal. */
export default function LegalScreen({ navigation, route }) {
  const { t } = useLanguage();
  const { page, isModal } = route.params;

  useLayoutEffect(() => {
    if (isModal) navigation.setOptions({ headerLeft: () => <CloseButton /> });
  }, [navigation, isModal]);

  return (
    <ScreenLayout contentStyle={styles.content}>
      <Text variant="headline" weight={500}>
        {t(`legal.${page}.summary`)}
      </Text>
      {SECTIONS_BY_PAGE[page].map((section) => (
        <View key={section} style={styles.section}>
          <Text role="heading" weight={600}>
            {t(`legal.${page}.${section}.title`)}
          </Text>
          <Text color="secondaryText">{t(`legal.${page}.${section}.text`)}</Text>
        </View>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingHorizontal: spacing.xl },
  section: { gap: spacing.xs },
});
