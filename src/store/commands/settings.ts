import * as v from 'valibot';
import { settingsTable } from '../../database/settings';
import { SettingsSchema, type Settings } from '../../domain/schemas';
import { commitChanges } from '../commitChanges';
import type { Store } from '../createStore';
import { requestNotificationPermission } from './notificationPermission';

export function updateSettings(store: Store, changes: Partial<Settings>): void {
  commitChanges(store, (state) => {
    const settings = v.parse(SettingsSchema, { ...state.settings, ...changes });
    settingsTable.upsertRow(store.database, settings);
    return { settings };
  });
}

/** Like `updateSettings`, then requests notification permission if `changes.reminderOn` is true. */
export async function updateReminderSettings(
  store: Store,
  changes: Partial<Settings>,
): Promise<void> {
  updateSettings(store, changes);
  if (changes.reminderOn) await requestNotificationPermission(store);
}
