import { createTestServices } from './createTestServices';
import { createMission } from './factories';
import { launchApp } from './renderApp';

/** Opens the Pro sheet at the alternate limit. `billingFields` configure the fake store. */
export async function openProSheet({ billingFields, ...options } = {}) {
  const missions = [createMission({ alternatesUsed: 2 })];
  const services = await createTestServices({ missions, ...options });
  Object.assign(services.billing, billingFields);
  const app = await launchApp(services);
  await app.pressButton('Another choice');
  return app;
}
