import { endConnection } from 'react-native-iap';
import { createStoreBilling } from '../../src/platform/billing/createStoreBilling';
import { createFakeClock } from '../fakes/createFakeClock';
import { fakeIapModule, resetFakeIapModule } from '../fakes/fakeIapModule';
import { NOW } from './factories';

jest.mock('react-native-nitro-modules', () => jest.requireActual('../fakes/fakeIapModule'));

/** Returns the phone's `billing` on the real react-native-iap, with a fake `nativeModule`. */
export async function setUpStoreBilling(platform) {
  resetFakeIapModule(platform);
  // Removes the listeners of the previous test.
  await endConnection();
  return { billing: createStoreBilling(createFakeClock(NOW)), nativeModule: fakeIapModule };
}
