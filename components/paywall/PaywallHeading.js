import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { FREE_IMPORT_LIMIT } from '../../models/quota';
import { fontFamilyByWeight, spacing } from '../../theme';
import Mark from '../Mark';
import Text from '../Text';

// The product's name is the same in every language.
const APP_NAME = 'Refocal';
const PLAN_NAME = 'Pro';

/** `markSize` 0 omits the mark. */
export default function PaywallHeading({ reason, markSize }) {
  const { t } = useLanguage();
  return (
    <View style={styles.heading}>
      {markSize > 0 && <Mark size={markSize} />}
      <Text role="heading" variant="display" isCentered style={styles.wordmark}>
        {`${APP_NAME} `}
        <Text variant="display" color="accent" isCentered style={styles.wordmark}>
          {PLAN_NAME}
        </Text>
      </Text>
      <Text color="secondaryText" isCentered>
        {t(`paywall.reasons.${reason}`, { count: FREE_IMPORT_LIMIT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  wordmark: { fontFamily: fontFamilyByWeight[700], fontWeight: 'normal' },
});
