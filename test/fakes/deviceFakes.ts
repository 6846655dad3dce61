import { createEmitter } from '../../dev/createEmitter';

// Each fake exposes its state as plain fields, which tests set and inspect.

export function createFakeAppLifecycle() {
  const changes = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      changes.emit(value);
    },
  };
}

export function createFakeNotifications() {
  const presses = createEmitter();
  const fake = {
    isPermitted: true,
    permissionRequestCount: 0,
    schedule: [],
    hasPermission: async () => fake.isPermitted,
    async requestPermission() {
      fake.permissionRequestCount += 1;
      return fake.isPermitted;
    },
    async replaceSchedule(schedule) {
      fake.schedule = schedule;
    },
    onPress: presses.subscribe,
    emitPress: presses.emit,
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
  return fake;
}

export function createFakeWidget() {
  const presses = createEmitter();
  const fake = {
    snapshot: null,
    async writeSnapshot(snapshot) {
      fake.snapshot = snapshot;
    },
    async clearSnapshot() {
      fake.snapshot = null;
    },
    onPress: presses.subscribe,
    emitPress: presses.emit,
  };
  return fake;
}

/** The picker returns `fileText`, which saving sets. While it is null, picking is cancelled. */
export function createFakeBackupFiles() {
  const fake = {
    fileName: null,
    fileText: null,
    async saveFile(fileName, fileText) {
      Object.assign(fake, { fileName, fileText });
      return 'saved';
    },
    async pickFile(maxByteCount) {
      if (fake.fileText === null) return { status: 'cancelled' };
      if (Buffer.byteLength(fake.fileText) > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', text: fake.fileText };
    },
  };
  return fake;
}

export function createFakeLocalization(preferences) {
  const fake = {
    preferences,
    getPreferences: () => ({ ...fake.preferences }),
    openLanguageSettings: jest.fn().mockResolvedValue(undefined),
  };
  return fake;
}
