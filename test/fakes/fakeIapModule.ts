import { Platform } from 'react-native';
import { NOW } from '../support/factories';

// These shapes follow react-native-iap's src/specs/RnIap.nitro.ts. The library's own JavaScript
// validates and converts them.

const DISPLAY_PRICE_BY_SKU = { pro_monthly: '2,99 €', pro_yearly: '19,99 €' };

export function createAppStorePurchase(overrides = {}) {
  return {
    id: '2000000001',
    transactionId: '2000000001',
    productId: 'pro_yearly',
    store: 'apple',
    quantity: 1,
    purchaseState: 'purchased',
    isAutoRenewing: true,
    transactionDate: Date.parse(NOW),
    expirationDateIOS: Date.parse('2028-01-09T09:00:00Z'),
    renewalInfoIOS: { willAutoRenew: true },
    ...overrides,
  };
}

export function createGooglePlayPurchase(overrides = {}) {
  return {
    id: 'GPA.1234-5678',
    purchaseToken: 'purchase-token',
    productId: 'pro_yearly',
    store: 'google',
    quantity: 1,
    purchaseState: 'purchased',
    isAutoRenewing: true,
    isAcknowledgedAndroid: false,
    transactionDate: Date.parse(NOW),
    ...overrides,
  };
}

function createOffer(offerTokenAndroid, phasePrices) {
  const pricingPhaseList = phasePrices.map((formattedPrice) => ({ formattedPrice }));
  return {
    offerTokenAndroid,
    displayPrice: phasePrices[0],
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

/** On Android, a free trial precedes the base plan. */
function createProduct(id, platform) {
  const displayPrice = DISPLAY_PRICE_BY_SKU[id];
  const product = { id, platform, type: 'subs', title: 'Pro', description: '', displayPrice };
  if (platform === 'ios') return { ...product, typeIOS: 'autoRenewableSubscription' };
  const offers = [
    createOffer(`${id}-trial`, ['Free', displayPrice]),
    createOffer(`${id}-base`, [displayPrice]),
  ];
  return { ...product, displayPrice: 'Free', subscriptionOffers: JSON.stringify(offers) };
}

/** Like the native module, it buffers events until a listener is attached. */
function createBufferedChannel() {
  const bufferedEvents = [];
  let listener = null;
  return {
    emit: (event) => (listener ? listener(event) : bufferedEvents.push(event)),
    attach(nextListener) {
      listener = nextListener;
      bufferedEvents.splice(0).forEach(listener);
    },
    detach() {
      listener = null;
    },
  };
}

function createModuleFields(platform) {
  const updates = createBufferedChannel();
  const errors = createBufferedChannel();
  return {
    products: Object.keys(DISPLAY_PRICE_BY_SKU).map((id) => createProduct(id, platform)),
    purchases: [],
    emitPurchase: updates.emit,
    emitError: (code) => errors.emit({ code, message: code, responseCode: -1 }),
    addPurchaseUpdatedListener: updates.attach,
    addPurchaseErrorListener: errors.attach,
    removePurchaseErrorListener: errors.detach,
    initConnection: jest.fn().mockResolvedValue(true),
    endConnection: async () => true,
    fetchProducts: async () => fakeIapModule.products,
    getAvailablePurchases: async ({ android }) =>
      android?.type === 'in-app' ? [] : fakeIapModule.purchases,
    getActiveSubscriptions: async () =>
      fakeIapModule.purchases.map((purchase) => ({
        ...purchase,
        isActive: purchase.expirationDateIOS > Date.parse(NOW),
      })),
    getPendingTransactionsIOS: async () => fakeIapModule.purchases,
    requestPurchase: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(true),
    syncIOS: jest.fn().mockResolvedValue(true),
    deepLinkToSubscriptionsIOS: jest.fn().mockResolvedValue(true),
    deepLinkToSubscriptionsAndroid: jest.fn().mockResolvedValue(undefined),
  };
}

/** The native half of react-native-iap. It is one object because the library caches it. */
export const fakeIapModule = {};

/** Replaces react-native-nitro-modules through `jest.mock`. */
export const NitroModules = { createHybridObject: () => fakeIapModule };

/** Switches to `platform` with an empty store account. */
export function resetFakeIapModule(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(fakeIapModule, createModuleFields(platform));
}
