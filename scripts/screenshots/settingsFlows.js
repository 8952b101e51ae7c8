import { connectCamera, goBack, waitForEditor } from '../browserApp/steps';
import {
  controlStore,
  enqueuePhotos,
  holdMethod,
  pressButton,
  pressText,
  pressTile,
  restoreMethod,
  waitForFreeImports,
  waitForText,
} from './actions';
import { holdPrice } from './pageSetup';
import { defineMainState, defineState } from './state';

const openSettings = pressButton('titles.settings');
const openPaywall = pressButton('settings.getPro');
const closePaywall = pressButton('common.close');
const pressSubscribe = pressButton('paywall.subscribe');
const waitForPrice = waitForText('paywall.perYear');
const waitForOutcome = (outcome) => waitForText(`subscription.outcomes.${outcome}.title`);
const endPurchase = (outcome) => [
  controlStore('setPurchaseOutcome', outcome),
  pressSubscribe,
  waitForOutcome(outcome),
];

const SETTINGS_STATES = [
  defineMainState('settings-free', openSettings),
  defineMainState('settings-language', pressText('titles.language')),
  defineState('settings-privacy', goBack, pressText('titles.privacy')),
  defineState('settings-terms', goBack, pressText('titles.terms')),

  defineMainState('paywall-for-settings', goBack, openPaywall, waitForPrice),
  defineState(
    'paywall-nothing-to-restore',
    pressButton('subscription.restore'),
    waitForOutcome('notEntitled'),
  ),
  defineState('paywall-cancelled', endPurchase('cancelled')),
  defineState('paywall-purchasing', holdMethod('entitlements.purchase'), pressSubscribe),
  defineState('paywall-refused', restoreMethod, endPurchase('refused')),
  defineState(
    'paywall-store-unreachable',
    closePaywall,
    controlStore('setReachable', false),
    openPaywall,
    waitForOutcome('unreachable'),
  ),
  defineState('paywall-pending', controlStore('setReachable', true), endPurchase('pending')),
  defineState(
    'settings-pro',
    closePaywall,
    controlStore('approvePendingPurchase'),
    waitForText('settings.plans.pro'),
  ),
  defineState('settings-expired', controlStore('expirePro'), waitForText('settings.plans.expired')),
];

const QUOTA_STATES = [
  defineState(
    'paywall-for-import',
    holdMethod('lightField.openRenderer'),
    connectCamera,
    enqueuePhotos('IMG_0001', 'IMG_0003', 'IMG_0005'),
    waitForFreeImports(0),
    pressTile('IMG_0004'),
    pressButton('photoDetail.import'),
    waitForPrice,
  ),
  defineState(
    'paywall-for-export',
    pressSubscribe,
    restoreMethod,
    waitForEditor,
    goBack,
    controlStore('expirePro'),
    waitForFreeImports(0),
    pressTile('IMG_0004'),
    pressButton('editor.exportPhoto'),
    waitForPrice,
  ),
  defineState(
    'settings-delete-confirmation',
    closePaywall,
    goBack,
    openSettings,
    pressText('settings.deleteAll'),
  ),
];

export const SETTINGS_FLOWS = [
  { states: SETTINGS_STATES },
  { states: [defineState('paywall-price-loading', openSettings, openPaywall)], prepare: holdPrice },
  { states: QUOTA_STATES },
];
