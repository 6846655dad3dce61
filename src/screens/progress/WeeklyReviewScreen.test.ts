import { screen } from '@testing-library/react-native';
import {
  createCareItem,
  createDoneRecord,
  createEntitlement,
  splitRecords,
} from '../../../test/support/factories';
import { endSubscription, openProgress } from '../../../test/support/progressFlows';
import { renderApp } from '../../../test/support/renderApp';
import { PROMPTS } from '../../catalog/prompts';
import { TOPICS } from '../../domain/enums';
import prompts from '../../i18n/locales/en/prompts.json';

const WELL_RECORD = createDoneRecord({
  date: '2026-12-28',
  effort: 5,
  note: '{{count}} $t(x) <b>',
});
const MIXED_RECORD = createDoneRecord({
  date: '2026-12-29',
  kind: 'care',
  outcome: 'mixed',
  effort: 4,
});
const NOT_DONE_RECORD = createDoneRecord({
  date: '2026-12-30',
  kind: 'repair',
  outcome: 'not_done',
});
const RECORDS = [WELL_RECORD, MIXED_RECORD, NOT_DONE_RECORD];
const OFFER_NAME = 'Your week in review, Dec 27 – Jan 2';

function queryPrompt({ mission }, field) {
  return screen.queryByText(prompts[mission.promptId][field]);
}

async function openOfferedReview(options = {}) {
  const app = await renderApp({ ...splitRecords(RECORDS), ...options });
  await app.pressButton(OFFER_NAME);
  return app;
}

test('lists only the completed acts', async () => {
  await openOfferedReview();

  expect(screen.getByText('You made time for 2 small acts.')).toBeOnTheScreen();
  expect(queryPrompt(MIXED_RECORD, 'text')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Wednesday/ })).not.toBeOnTheScreen();
});

test('shows the mean effort of the completed acts', async () => {
  await openOfferedReview();

  expect(screen.getByText('Effort 4.5 of 5 on average, over 2 small acts')).toBeOnTheScreen();
});

test('names only the acts that went well under that heading', async () => {
  await openOfferedReview();

  expect(queryPrompt(WELL_RECORD, 'widgetText')).toBeOnTheScreen();
  expect(queryPrompt(MIXED_RECORD, 'widgetText')).not.toBeOnTheScreen();
});

test('acknowledges a week in which every act was mixed', async () => {
  await openOfferedReview(splitRecords([MIXED_RECORD]));

  expect(screen.getByText(/^You tried/)).toBeOnTheScreen();
});

test('shows the week’s notes as typed', async () => {
  await openOfferedReview();

  expect(screen.getByText(WELL_RECORD.checkIn.note)).toBeOnTheScreen();
});

test('quotes what the partner shared that week', async () => {
  await openOfferedReview({
    careItems: [createCareItem({ partnerWords: 'Tea first.', heardOn: '2026-12-31' })],
  });

  expect(screen.getByText('“Tea first.”')).toBeOnTheScreen();
});

test('suggests one idea that the settings allow', async () => {
  await openOfferedReview({
    ...splitRecords([NOT_DONE_RECORD]),
    settings: { blockedTopics: TOPICS, isApart: true },
  });

  const ideas = PROMPTS.filter(({ id }) => screen.queryByText(prompts[id].text));
  expect(ideas).toMatchObject([{ topics: [], requiresProximity: false }]);
});

test('shows no counts for an empty week', async () => {
  await openOfferedReview(splitRecords([NOT_DONE_RECORD]));

  expect(screen.getByRole('heading', { name: 'A quiet week' })).toBeOnTheScreen();
  expect(screen.queryByText(/0 small acts/)).not.toBeOnTheScreen();
});

test('falls back to the previous week when Pro lapses', async () => {
  const app = await openProgress(RECORDS, { entitlement: createEntitlement() });
  await app.pressButton('Previous week');
  await app.pressButton('Previous week');
  await app.pressButton('Your week in review');

  await endSubscription(app);

  expect(screen.getByText('Dec 27 – Jan 2')).toBeOnTheScreen();
  expect(screen.getByText(/^Older weeks are part of Pro/)).toBeOnTheScreen();
});

describe('the offer on Today', () => {
  test('ends once the review was opened', async () => {
    const { relaunchApp } = await openOfferedReview();

    await relaunchApp();

    expect(screen.queryByRole('button', { name: OFFER_NAME })).not.toBeOnTheScreen();
  });

  test('appears even if the review was opened before its week ended', async () => {
    const app = await openProgress(RECORDS, { now: '2027-01-02T09:00:00Z' });
    await app.pressButton('Your week in review');
    await app.pressButton('Back');
    await app.openTab('Today');

    await app.resumeApp('2027-01-03T09:00:00Z');

    expect(screen.getByRole('button', { name: OFFER_NAME })).toBeOnTheScreen();
  });
});

test('does not quote a like whose topic is blocked', async () => {
  await openOfferedReview({
    careItems: [
      createCareItem({ partnerWords: 'Long hugs.', topics: ['touch'], heardOn: '2026-12-31' }),
    ],
    settings: { blockedTopics: ['touch'] },
  });

  expect(screen.queryByText('“Long hugs.”')).not.toBeOnTheScreen();
});
