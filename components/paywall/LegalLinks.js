import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { sizes, spacing } from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';

export default function LegalLinks() {
  const { t } = useLanguage();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {['terms', 'privacy'].map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => navigation.navigate('Legal', { page, isModal: true })}
        >
          <Text variant="caption" weight={400} color="secondaryText" style={styles.label}>
            {t(`titles.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of the touch targets already separates the links from their neighbours.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
