import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { useScreenTraits } from '../hooks/useScreenTraits';
import { describeOutcome, useStoreActions } from '../hooks/useStoreActions';
import { spacing } from '../theme';
import { showToast } from '../utils/toast';

const MARK_SIZES = { regular: 120, withNotice: 56 };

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
  const { isCompact, hasLargeText } = useScreenTraits();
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
  const markSize = MARK_SIZES[notice ? 'withNotice' : 'regular'];
  const showsMark = !hasLargeText && (!isCompact || notice !== null);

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

  // With large text a fixed footer would cover the screen, so the offer scrolls, and comes first.
  return (
    <ScreenLayout footer={!hasLargeText && offer} contentStyle={styles.content}>
      <PaywallHeading reason={route.params.reason} markSize={showsMark ? markSize : 0} />
      {hasLargeText && offer}
      {!(notice && isCompact) && <BenefitList isCompact={isCompact} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  offer: { gap: spacing.sm },
});
