import prompts from '../../src/i18n/locales/en/prompts.json';
import { completeMission } from '../support/checkInFlows';
import { createMission, TODAY } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('the widget shows the pending mission’s kind and discreet text', async () => {
  const mission = createMission({ kind: 'care' });

  const { services } = await renderApp({ missions: [mission] });

  expect(services.widget.snapshot).toMatchObject({
    date: TODAY,
    kind: 'care',
    promptShort: prompts[mission.promptId].widgetText,
    done: false,
  });
});

test('the widget shows "Done for today" after the mission is completed', async () => {
  const app = await renderApp();

  await completeMission(app);

  expect(app.services.widget.snapshot).toMatchObject({
    date: TODAY,
    promptShort: 'Done for today',
    done: true,
  });
});
