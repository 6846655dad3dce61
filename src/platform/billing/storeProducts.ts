import { fetchProducts, type ProductSubscription } from 'react-native-iap';
import { PRODUCT_IDS } from '../../domain/enums';
import type { Product } from '../../domain/subscription';

export interface StoreProduct extends Product {
  /** Identifies the base plan on Google Play. */
  offerToken?: string;
}

/** Returns null for Google Play's placeholder of an unavailable product. */
function getRegularOffer(product: ProductSubscription): Omit<StoreProduct, 'id'> | null {
  if (product.platform === 'ios') return { displayPrice: product.displayPrice };

  // A trial or discount adds a pricing phase, and may also be the product's `displayPrice`.
  const basePlan = product.subscriptionOffers.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) return null;
  return { displayPrice: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

/** Returns the purchasable products in the order of `PRODUCT_IDS`. Rejects if there is none. */
export async function fetchStoreProducts(): Promise<StoreProduct[]> {
  const response = await fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' });
  const products = PRODUCT_IDS.flatMap((id) => {
    const product = response?.find((candidate) => candidate.id === id);
    const offer = product?.type === 'subs' ? getRegularOffer(product) : null;
    return offer ? { id, ...offer } : [];
  });
  if (products.length === 0) throw new Error(`Store returned none of ${PRODUCT_IDS.join(', ')}`);
  return products;
}
