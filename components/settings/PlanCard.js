import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '../../contexts/EntitlementContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { FREE_IMPORT_LIMIT } from '../../models/quota';
import { colors, radii, sizes, spacing } from '../../theme';
import Mark from '../Mark';
import Pill from '../Pill';
import Text from '../Text';
import Touchable from '../Touchable';

function describeRenewal({ t, format }, { willRenew, isExpiryEstimated, proExpiresAt }) {
  if (isExpiryEstimated) {
    return t(willRenew ? 'settings.renewsAutomatically' : 'settings.willNotRenew');
  }
  const date = format.date(proExpiresAt);
  return t(willRenew ? 'settings.renewsOn' : 'settings.endsOn', { date });
}

/** The subscription's status, with the action that leads to Pro. */
export default function PlanCard({ onGetPro, onManage }) {
  const { t, format } = useLanguage();
  const { entitlement, plan, isPro, freeImportsLeft } = useEntitlement();
  const isSuspended = plan === 'suspended';
  return (
    <View style={styles.card}>
      <Mark size={42} />
      <View style={styles.content}>
        <View accessible style={styles.texts}>
          <Text weight={600}>{t(`settings.plans.${plan}`)}</Text>
          <Text variant="footnote" color="secondaryText">
            {isPro
              ? describeRenewal({ t, format }, entitlement)
              : t('gallery.freeImportsLeft', { left: freeImportsLeft, limit: FREE_IMPORT_LIMIT })}
          </Text>
        </View>
        {isPro ? (
          <Pill style={styles.badge}>
            <Text variant="caption" weight={600} color="accent">
              {t('gallery.pro')}
            </Text>
          </Pill>
        ) : (
          <Touchable style={styles.action} onPress={isSuspended ? onManage : onGetPro}>
            <Pill style={styles.actionPill}>
              <Text variant="caption" weight={600} color="onAccent">
                {t(isSuspended ? 'settings.fixPayment' : 'settings.getPro')}
              </Text>
            </Pill>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The action moves below the texts when they would otherwise wrap.
  texts: { flexGrow: 1, flexShrink: 1 },
  badge: { backgroundColor: colors.accentSurface },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionPill: { backgroundColor: colors.accent },
});
