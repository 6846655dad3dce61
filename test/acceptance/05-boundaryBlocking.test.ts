import { screen } from '@testing-library/react-native';
import { PROMPTS } from '../../src/catalog/prompts';
import promptTexts from '../../src/i18n/locales/en/prompts.json';
import { fillNewCareItem, openCarePlan } from '../support/carePlanFlows';
import { renderApp } from '../support/renderApp';

const NEXT_SEVEN_DAYS = [10, 11, 12, 13, 14, 15, 16].map((day) => `2027-01-${day}T09:00:00Z`);
const BOUNDARY_WORDS = 'Don’t bring up old arguments over dinner.';
const BOUNDARY_TOPICS = ['pastConflict', 'food'];
const settings = { randomSeed: 1 };

function getVisiblePrompt() {
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  return PROMPTS.find(({ id }) => headings.includes(promptTexts[id].text));
}

/** Returns the prompts with a boundary topic that Today shows over 7 days, alternates included. */
async function listLinkedPrompts({ pressButton, resumeApp }) {
  const prompts = [];
  for (const timestamp of NEXT_SEVEN_DAYS) {
    await resumeApp(timestamp);
    prompts.push(getVisiblePrompt());
    for (let alternateIndex = 0; alternateIndex < 2; alternateIndex++) {
      await pressButton('Another choice');
      prompts.push(getVisiblePrompt());
    }
  }
  return prompts.filter(({ topics }) => topics.some((topic) => BOUNDARY_TOPICS.includes(topic)));
}

test('offers no linked prompt over the 7 days after a boundary is added', async () => {
  const app = await openCarePlan({ settings });
  await fillNewCareItem(app, 'Boundary', BOUNDARY_WORDS);
  await app.pressButton('Save');
  await app.openTab('Today');

  expect(await listLinkedPrompts(app)).toEqual([]);
});

test('offers linked prompts over the same 7 days without the boundary', async () => {
  const app = await renderApp({ settings });

  expect(await listLinkedPrompts(app)).not.toEqual([]);
});
