import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../components/Button';
import HeaderButton from '../components/HeaderButton';
import Notice from '../components/Notice';
import BenefitList from '../components/paywall/BenefitList';
import CloseButton from '../components/paywall/CloseButton';
import LegalLinks from '../components/paywall/LegalLinks';
import PaywallHeading from '../components/paywall/PaywallHeading';
import PriceSummary from '../components/paywall/PriceSummary';
import ScreenLayout from '../components/ScreenLayout';
import { useEntitlement } from '../contexts/EntitlementContext';
import { useLanguage } from '../contexts/LanguageContext';
import { usePrice } from '../hooks/usePrice';
import { describeOutcome, useStoreActions } from '../hooks/useStoreActions';
import { spacing } from '../theme';
import { showToast } from '../utils/toast';

const TALL_WINDOW_HEIGHT = 780;
/** Above this font scale a fixed footer would cover the screen, so the offer scrolls instead. */
const MAXIMUM_FOOTER_FONT_SCALE = 1.3;

/** Drops or shrinks what would not fit above the offer. */
function getContentLayout(isCompact, hasNotice) {
  if (hasNotice) return { markSize: 56, showsBenefits: !isCompact };
  return { markSize: isCompact ? 0 : 120, showsBenefits: true };
}

function getNotice(t, { result, runningAction, priceStatus, plan }) {
  if (result || runningAction) return result;
  if (['unreachable', 'unavailable'].includes(priceStatus)) return describeOutcome(t, priceStatus);
  return ['pending', 'suspended'].includes(plan) ? describeOutcome(t, plan) : null;
}

export default function PaywallScreen({ navigation, route }) {
  const { t } = useLanguage();
  const { plan, isPro, refreshEntitlement } = useEntitlement();
  const { displayPrice, priceStatus, reloadPrice } = usePrice();
  const { runAction, runningAction, result } = useStoreActions();
  const { height, fontScale } = useWindowDimensions();
  const isFocused = useIsFocused();

  useEffect(refreshEntitlement, [refreshEntitlement]);

  useEffect(() => {
    if (!isPro || !isFocused) return;
    showToast(t('subscription.outcomes.entitled.title'));
    navigation.goBack();
  }, [isPro, isFocused, navigation, t]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <CloseButton />,
      headerRight: () => (
        <HeaderButton
          label={t(runningAction === 'restore' ? 'subscription.restoring' : 'subscription.restore')}
          isDisabled={runningAction !== null}
          onPress={() => runAction('restore')}
        />
      ),
    });
  }, [navigation, t, runningAction, runAction]);

  const notice = isPro ? null : getNotice(t, { result, runningAction, priceStatus, plan });
  const isLoadingPrice = priceStatus === 'loading';
  const isPurchasing = runningAction === 'purchase';
  const hasFooter = fontScale <= MAXIMUM_FOOTER_FONT_SCALE;
  const isCompact = height < TALL_WINDOW_HEIGHT || !hasFooter;
  const { markSize, showsBenefits } = getContentLayout(isCompact, notice !== null);

  const offer = (
    <View style={styles.offer}>
      {notice && <Notice tone={notice.tone} title={notice.title} message={notice.message} />}
      <PriceSummary displayPrice={displayPrice} isLoading={isLoadingPrice} />
      {displayPrice || isLoadingPrice ? (
        <Button
          label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.subscribe')}
          isBusy={isPurchasing}
          isDisabled={!displayPrice || runningAction === 'restore'}
          onPress={() => runAction('purchase')}
        />
      ) : (
        <Button label={t('common.retry')} onPress={reloadPrice} />
      )}
      <LegalLinks />
    </View>
  );

  return (
    <ScreenLayout footer={hasFooter && offer} contentStyle={styles.content}>
      <PaywallHeading reason={route.params.reason} markSize={markSize} />
      {showsBenefits && <BenefitList />}
      {!hasFooter && offer}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  offer: { gap: spacing.sm },
});
