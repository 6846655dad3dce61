import { Platform } from 'react-native';
import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type EventSubscription,
  type Purchase,
  type PurchaseError,
} from 'react-native-iap';
import type { Clock } from '../../domain/clock';
import { isActiveAt } from '../../domain/subscription';
import type { PurchaseResult } from '../../services/Billing';
import type { StoreProduct } from './storeProducts';
import { convertPurchase } from './storeSubscriptions';

/** With `undetermined`, only a query can tell whether the account has the subscription. */
type DialogResult = PurchaseResult | { status: 'undetermined' };

const RESULT_BY_ERROR_CODE: Partial<Record<ErrorCode, DialogResult>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
  [ErrorCode.AlreadyOwned]: { status: 'undetermined' },
  [ErrorCode.DuplicatePurchase]: { status: 'undetermined' },
};

// `BillingUnavailable` is absent because Google Play also reports a declined payment with it.
const UNREACHABLE_ERROR_CODES = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

function requestSubscription({ id: sku, offerToken }: StoreProduct): Promise<unknown> {
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
}

/** Resolves with the result that the library's listeners report. Rejects on a connection error. */
export function showPurchaseDialog(product: StoreProduct, clock: Clock): Promise<DialogResult> {
  const listeners: EventSubscription[] = [];

  return new Promise<DialogResult>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId !== product.id) return;
      if (purchase.purchaseState === 'pending') resolve({ status: 'pending' });
      const subscription = convertPurchase(purchase, clock);
      if (subscription && isActiveAt(subscription, clock.getEpochMs())) {
        resolve({ status: 'purchased', subscription });
      }
    }

    function handleError(error: PurchaseError): void {
      if (UNREACHABLE_ERROR_CODES.includes(error.code)) reject(error);
      else resolve(RESULT_BY_ERROR_CODE[error.code] ?? { status: 'failed' });
    }

    /** On iOS the request ends with the dialog, and a replayed transaction produces no event. */
    function handleRequestEnd(): void {
      if (Platform.OS === 'ios') resolve({ status: 'undetermined' });
    }

    listeners.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(handleError));
    requestSubscription(product).then(handleRequestEnd, handleError);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}
