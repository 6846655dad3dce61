import { createI18n } from '../../i18n/createI18n';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Store } from '../createStore';
import { runOnForeground } from './runOnForeground';

/** The system sends no locale event, so the preferences are read again on each resume. */
export function watchLocale(store: Store): Unsubscribe {
  return runOnForeground(store, () => {
    const preferences = store.services.localization.getPreferences();
    if (JSON.stringify(preferences) !== JSON.stringify(store.getState().i18n.preferences)) {
      store.setState({ i18n: createI18n(preferences) });
    }
  });
}
