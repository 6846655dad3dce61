import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
} from 'react-native-iap';
import type { Clock } from '../../domain/clock';
import type { Subscription } from '../../domain/subscription';
import type { Billing } from '../../services/Billing';
import { createPurchaseFinisher } from './createPurchaseFinisher';
import { showPurchaseDialog } from './showPurchaseDialog';
import { fetchStoreProducts, type StoreProduct } from './storeProducts';
import {
  convertAppStoreRecord,
  convertPurchase,
  findLatestSubscription,
} from './storeSubscriptions';

/** Equals `applicationId` in android/app/build.gradle. */
const ANDROID_PACKAGE_NAME = 'com.carehabit.app';

/** Precedes every request, because Google Play drops the connection without a JavaScript event. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

/** Returns the App Store or Google Play. It connects on first use. */
export function createStoreBilling(clock: Clock): Billing {
  const finishPurchase = createPurchaseFinisher();
  let products: StoreProduct[] = [];

  async function queryAppStore(): Promise<Subscription | null> {
    // `getAvailablePurchases` omits subscriptions in the billing grace period.
    const records = await getActiveSubscriptions();
    const unfinishedPurchases = await getPendingTransactionsIOS();
    unfinishedPurchases.forEach(finishPurchase);
    return findLatestSubscription(records.map(convertAppStoreRecord));
  }

  async function queryGooglePlay(): Promise<Subscription | null> {
    const purchases = await getAvailablePurchases();
    purchases.forEach(finishPurchase);
    return findLatestSubscription(purchases.map((purchase) => convertPurchase(purchase, clock)));
  }

  async function getActiveSubscription(): Promise<Subscription | null> {
    await connectToStore();
    return Platform.OS === 'ios' ? queryAppStore() : queryGooglePlay();
  }

  return {
    getActiveSubscription,

    async getProducts() {
      await connectToStore();
      products = await fetchStoreProducts();
      return products;
    },

    async purchase(productId) {
      const product = products.find(({ id }) => id === productId);
      if (!product) return { status: 'failed' };
      const result = await showPurchaseDialog(product, clock);
      if (result.status !== 'undetermined') return result;
      const subscription = await getActiveSubscription();
      return subscription ? { status: 'purchased', subscription } : { status: 'failed' };
    },

    async restore() {
      // Google Play has no restore step: each query covers the signed-in account.
      if (Platform.OS === 'android') return 'completed';
      try {
        await connectToStore();
        await restorePurchases();
        return 'completed';
      } catch (error) {
        if (isUserCancelledError(error)) return 'cancelled';
        throw error;
      }
    },

    onTransaction(listener) {
      const updateRegistration = purchaseUpdatedListener((purchase) => {
        const subscription = convertPurchase(purchase, clock);
        if (subscription) listener(subscription);
        finishPurchase(purchase);
      });
      // Without a listener, the library buffers errors and delivers them to the next purchase.
      const errorRegistration = purchaseErrorListener(() => undefined);
      return () => {
        updateRegistration.remove();
        errorRegistration.remove();
      };
    },

    async openSubscriptionManagement(productId) {
      await deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: ANDROID_PACKAGE_NAME,
      });
    },
  };
}
