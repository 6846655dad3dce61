import {
  BACKUP_V1_TEXT,
  editBackup,
  V1_SAVED_AT,
  V1_USER_DATA,
} from '../../../test/support/backupFixture';
import { CATALOG_LOOKUPS } from '../../catalog/lookups';
import { KINDS } from '../enums';
import { parseBackup } from './parseBackup';

const { careItems, checkIns, helpMemories, missions, specialDays } = V1_USER_DATA;
const DEEPLY_NESTED_JSON = '['.repeat(200_000) + ']'.repeat(200_000);

function parseText(text) {
  return parseBackup(text, CATALOG_LOOKUPS);
}

function parseWithField(collection, index, field, value) {
  return parseText(editBackup((file) => (file[collection][index][field] = value)));
}

test('reads the version 1 fixture', () => {
  expect(parseText(BACKUP_V1_TEXT)).toEqual({
    status: 'valid',
    backup: { exportedAt: V1_SAVED_AT, data: V1_USER_DATA },
  });
});

test('drops an unknown field', () => {
  expect(parseWithField('careItems', 0, 'color', 'red').backup.data).toEqual(V1_USER_DATA);
});

test('converts a timestamp with an offset to UTC', () => {
  const { backup } = parseWithField('helpMemories', 0, 'savedAt', '2027-01-02T01:00:00+09:00');

  expect(backup.data.helpMemories[0].savedAt).toBe('2027-01-01T16:00:00.000Z');
});

test.each([
  ['an empty file', 'malformedJson', ''],
  ['a truncated file', 'malformedJson', BACKUP_V1_TEXT.slice(0, -1)],
  ['a PDF', 'malformedJson', '%PDF-1.7'],
  ['JSON null', 'otherApp', 'null'],
  ['another app’s export', 'otherApp', '{ "schemaVersion": 1, "habits": [] }'],
  ['deeply nested arrays', 'otherApp', DEEPLY_NESTED_JSON],
  ['a newer version', 'unknownVersion', editBackup((file) => (file.schemaVersion = 99))],
  ['a missing version', 'unknownVersion', editBackup((file) => delete file.schemaVersion)],
  ['a missing collection', 'incomplete', editBackup((file) => delete file.checkIns)],
  ['a missing export time', 'incomplete', editBackup((file) => delete file.exportedAt)],
  ['a missing kind weight', 'incomplete', editBackup((file) => file.kindWeights.pop())],
])('refuses %s as %s', (_name, status, text) => {
  expect(parseText(text)).toEqual({ status });
});

test.each([
  ['a nonexistent date', 'missions', 'date', '2026-02-30'],
  ['a nonexistent timestamp', 'checkIns', 'createdAt', '2026-02-30T10:00:00.000Z'],
  ['an effort out of range', 'checkIns', 'effort', 6],
  ['a note over the limit', 'checkIns', 'note', 'a'.repeat(501)],
  ['a missing field', 'specialDays', 'month', undefined],
  ['blank required text', 'careItems', 'partnerWords', ' '],
  ['an id with a NUL character', 'specialDays', 'id', 'a\0b'],
  ['a weight out of range', 'kindWeights', 'weight', 3.01],
  ['a second weight for one kind', 'kindWeights', 'kind', 'listen'],
  ['a duplicate Care Item id', 'careItems', 'id', careItems[0].id],
  ['a duplicate Special Day id', 'specialDays', 'id', specialDays[0].id],
  ['a duplicate Help memory id', 'helpMemories', 'id', helpMemories[0].id],
  ['a duplicate mission id', 'missions', 'id', missions[0].id],
  ['a duplicate check-in id', 'checkIns', 'id', checkIns[0].id],
  ['a duplicate mission date', 'missions', 'date', missions[0].date],
  ['a duplicate topic', 'careItems', 'topics', ['food', 'food']],
  ['an unknown prompt', 'missions', 'promptId', 'constructor'],
  ['an unknown offered prompt', 'missions', 'offeredPromptIds', ['unknown']],
  ['an unknown Care Item', 'missions', 'careItemId', 'unknown'],
  ['an unknown Help card', 'helpMemories', 'stepIds', ['unknown']],
  ['another situation’s Help cards', 'helpMemories', 'stepIds', helpMemories[0].stepIds],
])('locates %s', (_name, collection, field, value) => {
  expect(parseWithField(collection, 1, field, value)).toEqual({
    status: 'invalidRecord',
    location: { collection, index: 1, field },
  });
});

test('locates a prompt that is not of the mission’s kind', () => {
  const otherKind = KINDS.find((kind) => kind !== missions[0].kind);

  const { location } = parseWithField('missions', 0, 'kind', otherKind);

  expect(location).toEqual({ collection: 'missions', index: 0, field: 'promptId' });
});

test('locates a done mission without a check-in', () => {
  const index = missions.length - 1;

  const { location } = parseWithField('missions', index, 'status', 'done');

  expect(location).toEqual({ collection: 'missions', index, field: 'status' });
});

test.each([
  ['an unknown mission', 'unknown'],
  ['a pending mission', missions.at(-1).id],
  ['a mission that already has one', checkIns[0].missionId],
])('locates a check-in for %s', (_name, missionId) => {
  const text = editBackup((file) => file.checkIns.push({ ...checkIns[0], id: 'extra', missionId }));

  expect(parseText(text).location).toEqual({
    collection: 'checkIns',
    index: checkIns.length,
    field: 'missionId',
  });
});

test('locates an invalid setting', () => {
  const { location } = parseText(editBackup((file) => (file.settings.reminderTime = '24:00')));

  expect(location).toEqual({ collection: 'settings', index: 0, field: 'reminderTime' });
});

test('locates a record that is not an object', () => {
  const { location } = parseText(editBackup((file) => (file.careItems[2] = null)));

  expect(location).toEqual({ collection: 'careItems', index: 2, field: null });
});

test('locates a deeply nested value', () => {
  const { location } = parseText(BACKUP_V1_TEXT.replace('"Birthday"', DEEPLY_NESTED_JSON));

  expect(location).toEqual({ collection: 'specialDays', index: 1, field: 'label' });
});
