import * as v from 'valibot';
import { generateId } from '../../database/randomValues';
import { specialDaysTable } from '../../database/specialDays';
import { SpecialDayInputSchema, type SpecialDayInput } from '../../domain/schemas';
import { commitChanges } from '../commitChanges';
import type { Store } from '../createStore';
import { requestNotificationPermission } from './notificationPermission';

/**
 * Edits the day with `specialDayId`, or adds one without it. If the day will notify, it requests
 * permission without waiting for the answer.
 */
export function saveSpecialDay(store: Store, input: SpecialDayInput, specialDayId?: string): void {
  const { database } = store;
  const validInput = v.parse(SpecialDayInputSchema, input);
  commitChanges(store, () => {
    specialDaysTable.upsertRow(database, {
      ...validInput,
      id: specialDayId ?? generateId(database),
    });
    return { specialDays: specialDaysTable.selectRows(database) };
  });
  if (validInput.headsUp && store.getState().isPro) void requestNotificationPermission(store);
}

export function deleteSpecialDay(store: Store, specialDayId: string): void {
  commitChanges(store, (state) => {
    specialDaysTable.deleteRow(store.database, specialDayId);
    return { specialDays: state.specialDays.filter(({ id }) => id !== specialDayId) };
  });
}
