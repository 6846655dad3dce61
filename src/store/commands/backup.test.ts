import fc from 'fast-check';
import {
  BACKUP_V1_TEXT,
  editBackup,
  importText,
  V1_SAVED_AT,
  V1_USER_DATA,
} from '../../../test/support/backupFixture';
import { createTestStore } from '../../../test/support/createTestStore';
import { createCareItems, createEntitlement, NOW, TODAY } from '../../../test/support/factories';
import { userDataArbitrary } from '../../../test/support/userDataArbitrary';
import { readEntitlement } from '../../database/entitlement';
import { readUserData } from '../../database/userData';
import { exportBackup, pickBackup } from './backup';
import { deleteAllData } from './deleteAllData';
import { saveCheckIn } from './missions';

const SEED = 20270109;

async function exportText(store) {
  await exportBackup(store);
  return store.services.backupFiles.fileText;
}

describe('exportBackup', () => {
  test('names the file after the local date', async () => {
    const store = await createTestStore({ now: '2027-01-09T20:00:00Z', timeZone: 'Asia/Tokyo' });

    await exportBackup(store);

    expect(store.services.backupFiles.fileName).toBe('care-habit-2027-01-10.json');
  });

  test('stores the file’s lastBackupAt although time passes in the save dialog', async () => {
    const store = await createTestStore();

    const pendingText = exportText(store);
    store.services.clock.setTime('2027-01-09T09:05:00Z');

    expect(JSON.parse(await pendingText).settings.lastBackupAt).toBe(NOW);
    expect(readUserData(store.database).settings.lastBackupAt).toBe(NOW);
  });

  test('includes the entitlement', async () => {
    const store = await createTestStore({ entitlement: createEntitlement() });

    expect(JSON.parse(await exportText(store)).entitlement).toEqual(createEntitlement());
  });

  test('omits the app lock', async () => {
    const store = await createTestStore({ appLockOn: true });

    expect(await exportText(store)).not.toContain('appLockOn');
  });
});

describe('importBackup', () => {
  test('replaces the stored records with those of the version 1 fixture', async () => {
    const store = await createTestStore({ now: V1_SAVED_AT, careItems: createCareItems(2) });

    await importText(store, BACKUP_V1_TEXT);

    expect(readUserData(store.database)).toEqual(V1_USER_DATA);
  });

  test('keeps Care Items over the free limit', async () => {
    const store = await createTestStore();

    await importText(store, BACKUP_V1_TEXT);

    expect(store.getState().careItems).toHaveLength(4);
  });

  test('creates today’s mission when the backup is older', async () => {
    const store = await createTestStore();

    await importText(store, BACKUP_V1_TEXT);

    expect(store.getState().history.at(-1).mission.date).toBe(TODAY);
  });

  test('does not grant Pro', async () => {
    const store = await createTestStore();

    await importText(
      store,
      editBackup((file) => (file.entitlement.expiresAt = null)),
    );

    expect(store.getState().isPro).toBe(false);
    expect(readEntitlement(store.database)).toBeNull();
  });

  test('does not revoke Pro', async () => {
    const store = await createTestStore({ entitlement: createEntitlement() });

    await importText(
      store,
      editBackup((file) => (file.entitlement = null)),
    );

    expect(store.getState().isPro).toBe(true);
  });

  test('does not turn the app lock off', async () => {
    const store = await createTestStore({ appLockOn: true });

    await importText(
      store,
      editBackup((file) => (file.deviceSettings = { appLockOn: false })),
    );

    expect(store.getState().deviceSettings.appLockOn).toBe(true);
  });

  test.each([
    { reminderOn: true, isPro: false, requestCount: 1 },
    { reminderOn: false, isPro: true, requestCount: 1 },
    { reminderOn: false, isPro: false, requestCount: 0 },
  ])(
    'requests permission $requestCount times with reminderOn $reminderOn and isPro $isPro',
    async ({ reminderOn, isPro, requestCount }) => {
      const store = await createTestStore({ entitlement: createEntitlement({ isPro }) });

      await importText(
        store,
        editBackup((file) => (file.settings.reminderOn = reminderOn)),
      );

      expect(store.services.notifications.permissionRequestCount).toBe(requestCount);
    },
  );

  test('stores NUL and a lone surrogate as a form does', async () => {
    const note = 'a\0b\ud83dc';
    const store = await createTestStore();
    saveCheckIn(store, TODAY, { outcome: 'well', effort: 1, note });
    const typedNote = readUserData(store.database).checkIns[0].note;

    await importText(
      store,
      editBackup((file) => (file.checkIns[0].note = note)),
    );

    expect(typedNote).toBe('a\ufffdb\ufffdc');
    expect(readUserData(store.database).checkIns[0]).toEqual({
      ...V1_USER_DATA.checkIns[0],
      note: typedNote,
    });
  });
});

describe('properties', () => {
  /** Returns the key path of every value nested in `value`. */
  function listPaths(value) {
    if (value === null || typeof value !== 'object') return [];
    return Object.entries(value).flatMap(([key, child]) => [
      [key],
      ...listPaths(child).map((path) => [key, ...path]),
    ]);
  }

  function getAtPath(root, path) {
    return path.reduce((value, key) => value[key], root);
  }

  function replaceValue([path, value]) {
    return editBackup((file) => (getAtPath(file, path.slice(0, -1))[path.at(-1)] = value));
  }

  function replaceCharacter([index, text]) {
    return BACKUP_V1_TEXT.slice(0, index) + text + BACKUP_V1_TEXT.slice(index + 1);
  }

  const fixture = JSON.parse(BACKUP_V1_TEXT);
  const anyPath = fc.constantFrom(...listPaths(fixture));
  const anyIndex = fc.noBias(fc.nat(BACKUP_V1_TEXT.length));
  const anyValue = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.constant(undefined),
    anyPath.map((path) => getAtPath(fixture, path)),
  );

  test('any data survives export, deletion and import', async () => {
    const property = fc.asyncProperty(userDataArbitrary, async (data) => {
      const store = await createTestStore(data);
      const fileText = await exportText(store);
      const { missions } = readUserData(store.database);

      deleteAllData(store);
      await importText(store, fileText);

      const settings = { ...data.settings, lastBackupAt: NOW };
      expect(readUserData(store.database)).toEqual({ ...data, missions, settings });
    });
    await fc.assert(property, { seed: SEED, numRuns: 60 });
  });

  test.each([
    ['its end cut off', anyIndex.map((length) => BACKUP_V1_TEXT.slice(0, length))],
    ['a changed character', fc.tuple(anyIndex, fc.string({ maxLength: 1 })).map(replaceCharacter)],
    ['a changed value', fc.tuple(anyPath, anyValue).map(replaceValue)],
  ])('a file with %s imports as valid data or changes nothing', async (_name, textArbitrary) => {
    const store = await createTestStore({ careItems: createCareItems(2) });
    const property = fc.asyncProperty(textArbitrary, async (fileText) => {
      const previousData = readUserData(store.database);

      const { backup } = await importText(store, fileText);

      const expectedData = backup
        ? { ...backup.data, missions: expect.arrayContaining(backup.data.missions) }
        : previousData;
      expect(readUserData(store.database)).toEqual(expectedData);
      await exportBackup(store);
      expect((await pickBackup(store)).status).toBe('valid');
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});
