import { useEffect, useState } from 'react';
import { loadProducts, type ProductsResult } from '../../store/commands/billing';
import { useStore } from '../../store/hooks';

type ProductsState = ProductsResult | { status: 'loading' };

export interface ProductsQuery {
  productsState: ProductsState;
  reloadProducts(): Promise<ProductsResult>;
}

/** Loads the store's products on mount. */
export function useProducts(): ProductsQuery {
  const store = useStore();
  const [productsState, setProductsState] = useState<ProductsState>({ status: 'loading' });

  useEffect(() => {
    void loadProducts(store).then(setProductsState);
  }, [store]);

  async function reloadProducts(): Promise<ProductsResult> {
    setProductsState({ status: 'loading' });
    const result = await loadProducts(store);
    setProductsState(result);
    return result;
  }

  return { productsState, reloadProducts };
}
