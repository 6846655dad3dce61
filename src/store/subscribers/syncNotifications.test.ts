import fc from 'fast-check';
import { createTestStore } from '../../../test/support/createTestStore';
import {
  PRIVATE_TEXT_MARKER,
  storedDataArbitrary,
} from '../../../test/support/storedDataArbitrary';
import { listNotifications } from './syncNotifications';

test('no notification contains text that the user entered', async () => {
  const property = fc.asyncProperty(storedDataArbitrary, async (data) => {
    const store = await createTestStore(data);
    const notifications = listNotifications(store.getState(), store.services.clock);
    fc.pre(notifications.length > 0);

    expect(JSON.stringify(notifications)).not.toContain(PRIVATE_TEXT_MARKER);
  });
  await fc.assert(property, { seed: 1 });
});
