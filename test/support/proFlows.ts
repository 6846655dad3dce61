import { createMission } from './factories';
import { renderApp } from './renderApp';

/** Renders the app with `options` and opens the Pro sheet at the alternate limit. */
export async function openProSheet(options) {
  const app = await renderApp({ missions: [createMission({ alternatesUsed: 2 })], ...options });
  await app.pressButton('Another choice');
  return app;
}
