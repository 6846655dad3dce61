import { useRootNavigation } from '../../navigation/routes';

/** Returns a function that leaves the flow at once, where going back would show the previous card. */
export function useExitFlow(): () => void {
  const navigation = useRootNavigation();
  return () => navigation.popTo('Tabs');
}
