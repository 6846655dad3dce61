import { screen, within } from '@testing-library/react-native';
import { splitRecords } from './factories';
import { renderApp } from './renderApp';

/** Renders the app with the day `records` and opens the Progress tab. */
export async function openProgress(records, options = {}) {
  const app = await renderApp({ ...splitRecords(records), ...options });
  await app.openTab('Progress');
  return app;
}

export function getDayButtons() {
  const [weekChart] = screen.getAllByTestId('chart');
  return within(weekChart).getAllByRole('button');
}

export async function endSubscription({ services, resumeApp }) {
  services.billing.outcome = 'expired';
  await resumeApp();
}
