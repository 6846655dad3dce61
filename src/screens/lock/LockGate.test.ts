import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { BACKUP_V1_TEXT } from '../../../test/support/backupFixture';
import { advanceTimers, renderApp } from '../../../test/support/renderApp';
import { exportFile, openSettings } from '../../../test/support/settingsFlows';

const NOTE = 'Half a thought';

/** Leaves the app and cancels the prompt on returning. */
async function lockApp({ resumeApp, services }) {
  services.deviceAuthentication.authenticate.mockResolvedValueOnce('denied');
  await resumeApp();
}

async function renderLockedCheckIn() {
  const app = await renderApp({ appLockOn: true });
  await app.pressButton('Done');
  await fireEvent.changeText(screen.getByLabelText('Note (optional)'), NOTE);
  await lockApp(app);
  return app;
}

/** Keeps `service[methodName]` pending. The returned function resolves it. */
function deferResult(service, methodName) {
  let resolveCall;
  jest
    .spyOn(service, methodName)
    .mockReturnValue(new Promise((resolve) => (resolveCall = resolve)));
  return (result) => act(async () => resolveCall(result));
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('exposes only the lock screen to screen readers', async () => {
  await renderLockedCheckIn();

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  expect(screen.queryByDisplayValue(NOTE)).not.toBeOnTheScreen();
});

test('ignores a touch on the covered content', async () => {
  const app = await renderApp({ appLockOn: true });
  await lockApp(app);

  await app.user.press(screen.getByLabelText('Skip', { includeHiddenElements: true }));

  expect(app.readData().missions).toMatchObject([{ status: 'pending' }]);
});

test('dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await renderLockedCheckIn();

  expect(dismiss).toHaveBeenCalled();
});

test('keeps a half-written note', async () => {
  const { pressButton } = await renderLockedCheckIn();

  await pressButton('Unlock');

  expect(screen.getByDisplayValue(NOTE)).toBeVisible();
});

test('prompts once however many routes are mounted', async () => {
  const app = await openSettings({ appLockOn: true });
  await app.pressButton('Widget tips');
  const authenticate = app.services.deviceAuthentication.authenticate.mockClear();

  await lockApp(app);

  expect(authenticate).toHaveBeenCalledTimes(1);
});

describe.each(['widget', 'notifications'])('a press from services.%s while locked', (source) => {
  test('does not bypass the lock', async () => {
    const app = await openSettings({ appLockOn: true });
    await lockApp(app);

    await app.emitPress(source);

    expect(screen.getByRole('heading')).toHaveTextContent('Locked');
  });

  test('leads to Today after unlocking', async () => {
    const app = await openSettings({ appLockOn: true });
    await lockApp(app);

    await app.emitPress(source);
    await app.pressButton('Unlock');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('asks about a half-written note only after unlocking', async () => {
    const { emitPress, pressButton } = await renderLockedCheckIn();

    await emitPress(source);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    await pressButton('Unlock');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });
});

describe('a result that arrives while locked', () => {
  async function finishExportWhileLocked() {
    const app = await openSettings({ appLockOn: true });
    const resolveSave = deferResult(app.services.backupFiles, 'saveFile');
    await exportFile(app);
    await lockApp(app);
    await resolveSave('saved');
    return app;
  }

  test('offers a picked file after unlocking', async () => {
    const app = await openSettings({ appLockOn: true });
    const resolvePick = deferResult(app.services.backupFiles, 'pickFile');
    await app.pressButton('Import a backup');
    await lockApp(app);

    await resolvePick({ status: 'picked', text: BACKUP_V1_TEXT });
    await app.pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Replace all data' })).toBeOnTheScreen();
  });

  test('shows a completed purchase after unlocking', async () => {
    const app = await openSettings({ appLockOn: true });
    app.services.billing.dialogDurationMs = 30_000;
    await app.pressButton('Pro, Free plan');
    await app.pressButton('Subscribe');
    await lockApp(app);

    await advanceTimers(30_000);
    await app.pressButton('Unlock');

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  test('keeps its toast until unlocking', async () => {
    const { pressButton } = await finishExportWhileLocked();

    await advanceTimers(30_000);
    await pressButton('Unlock');

    expect(screen.getByRole('alert')).toHaveTextContent('Your backup was saved.');
  });

  test('is announced only after unlocking', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const { pressButton } = await finishExportWhileLocked();
    expect(announce).not.toHaveBeenCalledWith('Your backup was saved.');

    await pressButton('Unlock');

    expect(announce).toHaveBeenCalledWith('Your backup was saved.');
  });
});

describe('Android’s back press while locked', () => {
  const backHandlers = new Set();

  beforeEach(() => {
    jest.spyOn(BackHandler, 'exitApp');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
  });

  /** Android calls the handlers, newest first, until one returns true. */
  async function pressBackWhileLocked(app) {
    jest.replaceProperty(Platform, 'OS', 'android');
    await lockApp(app);
    await act(async () => [...backHandlers].reverse().some((handler) => handler()));
  }

  test('keeps the covered route', async () => {
    const app = await openSettings({ appLockOn: true });

    await pressBackWhileLocked(app);
    await app.pressButton('Unlock');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  });

  test('keeps a covered dialog', async () => {
    const app = await openSettings({ appLockOn: true });
    await app.pressButton(/^Export a backup/);

    await pressBackWhileLocked(app);
    await app.pressButton('Unlock');

    expect(screen.getByRole('heading', { name: 'Keep the file private' })).toBeOnTheScreen();
  });

  test('leaves the app from the tabs', async () => {
    await pressBackWhileLocked(await renderApp({ appLockOn: true }));

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });
});
