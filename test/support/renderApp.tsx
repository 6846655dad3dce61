import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { readUserData } from '../../src/database/userData';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/DoubleTapGuard';
import { createTestServices } from './createTestServices';

/** Runs the timers due within `durationMs`. The fake clock's time stays as it is. */
export async function advanceTimers(durationMs = DOUBLE_TAP_INTERVAL_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `services`. Use it when a fake must be configured before launch. */
export async function launchApp(services) {
  jest.useFakeTimers();
  const user = userEvent.setup();
  await render(<App services={services} />);
  await advanceTimers();

  async function pressRole(role, name) {
    await user.press(screen.getByRole(role, { name }));
    await advanceTimers();
  }

  async function setForeground(isForeground) {
    await act(async () => services.appLifecycle.setForeground(isForeground));
    await advanceTimers();
  }

  return {
    services,
    user,
    pressRole,
    pressButton: (name) => pressRole('button', name),
    openTab: (name) => pressRole('tab', name),
    readData: () => readUserData(services.database),
    setForeground,
    /** Sends the app to the background and back, optionally moving the clock in between. */
    async resumeApp(timestamp = services.clock.getEpochMs()) {
      await setForeground(false);
      services.clock.setTime(timestamp);
      await setForeground(true);
    },
    /** Reports a press from `serviceName`, which is `widget` or `notifications`. */
    async emitPress(serviceName) {
      await act(async () => services[serviceName].emitPress());
      await advanceTimers();
    },
    async relaunchApp() {
      await screen.unmount();
      await launchApp(services);
    },
  };
}

/** Renders the whole app with the real navigator, store and SQLite. See `createTestServices`. */
export async function renderApp(options) {
  return launchApp(await createTestServices(options));
}
