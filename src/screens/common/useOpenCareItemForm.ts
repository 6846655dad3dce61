import { useRootNavigation } from '../../navigation/routes';
import { useStore } from '../../store/hooks';
import { selectCanAddCareItem } from '../../store/selectors';

/**
 * Returns a function that opens an empty Care Item form or, at the free limit, the Pro sheet. After
 * a purchase, that sheet continues to the form.
 */
export function useOpenCareItemForm(): () => void {
  const navigation = useRootNavigation();
  const store = useStore();
  return () => {
    if (selectCanAddCareItem(store.getState())) navigation.navigate('CareItemForm');
    else navigation.navigate('Pro', { reason: 'careItems' });
  };
}
