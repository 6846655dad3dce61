import * as v from 'valibot';
import { careItemsTable } from '../../database/careItems';
import { generateId } from '../../database/randomValues';
import { getTimestamp } from '../../domain/clock';
import type { DayRecord } from '../../domain/history';
import { CareItemInputSchema, type CareItem, type CareItemInput } from '../../domain/schemas';
import { commitChanges, getCurrentState } from '../commitChanges';
import type { Store } from '../createStore';
import { selectCanAddCareItem, selectCareItem } from '../selectors';

export function addCareItem(
  store: Store,
  input: CareItemInput,
): { status: 'added' | 'limitReached' } {
  const validInput = v.parse(CareItemInputSchema, input);
  if (!selectCanAddCareItem(getCurrentState(store))) return { status: 'limitReached' };

  commitChanges(store, (state) => {
    const timestamp = getTimestamp(store.services.clock);
    const careItem: CareItem = {
      ...validInput,
      id: generateId(store.database),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
    careItemsTable.upsertRow(store.database, careItem);
    return { careItems: [...state.careItems, careItem] };
  });
  return { status: 'added' };
}

/** No limit applies, so items stay editable after Pro lapses. */
export function updateCareItem(store: Store, careItemId: string, input: CareItemInput): void {
  const validInput = v.parse(CareItemInputSchema, input);
  commitChanges(store, (state) => {
    const savedItem = selectCareItem(state, careItemId);
    if (!savedItem) throw new Error(`No Care Item has careItemId ${careItemId}`);
    const careItem = { ...savedItem, ...validInput, updatedAt: getTimestamp(store.services.clock) };
    careItemsTable.upsertRow(store.database, careItem);
    return { careItems: state.careItems.map((each) => (each === savedItem ? careItem : each)) };
  });
}

/** Applies the `ON DELETE SET NULL` of `missions.careItemId` to an in-memory `record`. */
function unlinkCareItem(record: DayRecord, careItemId: string): DayRecord {
  if (record.mission.careItemId !== careItemId) return record;
  return { ...record, mission: { ...record.mission, careItemId: null } };
}

export function deleteCareItem(store: Store, careItemId: string): void {
  commitChanges(store, (state) => {
    careItemsTable.deleteRow(store.database, careItemId);
    return {
      careItems: state.careItems.filter(({ id }) => id !== careItemId),
      history: state.history.map((record) => unlinkCareItem(record, careItemId)),
    };
  });
}
