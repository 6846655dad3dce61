import { SAMPLE_CARE_ITEMS } from '../../dev/scenarios/sampleText';
import { openCarePlan } from '../support/carePlan';
import { test } from '../support/fixtures';
import { scrollToElement, swipeElement } from '../support/gestures';

const [BOUNDARY, LIKE] = SAMPLE_CARE_ITEMS;

test('list and editing @main', async ({ app, page }) => {
  await openCarePlan(app, { scenario: 'pro-week' });
  await app.captureScreen('care-plan-list');
  await page.getByRole('button', { name: LIKE.partnerWords }).click();
  await app.captureScreen('care-plan-form-edit');
  await app.pressButton(app.t('common.delete'));
  await app.captureScreen('care-plan-delete');
});

test('first item @main', async ({ app, page }) => {
  const { t } = app;
  await openCarePlan(app, { scenario: 'first-day' });
  await app.captureScreen('care-plan-empty');
  await app.pressButton(t('common.add'));
  await app.captureScreen('care-plan-form-empty');
  await app.pressRole('radio', t('carePlan.categories.boundary'));
  await page.getByRole('textbox').fill(BOUNDARY.partnerWords);
  await app.captureScreen('care-plan-form');
  await app.pressButton(t('carePlan.form.moreTopics'));
  await app.captureScreen('care-plan-form-all-topics');
  await app.pressButton(t('common.save'));
  await app.captureScreen('care-plan-saved');
});

test('form states', async ({ app, page }) => {
  const { t } = app;
  await openCarePlan(app, { scenario: 'first-day' });
  await app.pressButton(t('common.add'));
  await app.pressRole('radio', t('carePlan.categories.boundary'));
  await page.getByRole('textbox').fill('I need a quiet hour on my own. '.repeat(10));
  await app.captureScreen('care-plan-form-too-long');
  await page.getByRole('textbox').fill('Never slam the door.');
  await app.captureScreen('care-plan-form-topic-missing');
  await app.pressRole('checkbox', t('carePlan.form.noTopic'));
  await app.pressButton(t('carePlan.form.clearHeardOn'));
  await app.pressRow(t('carePlan.form.addNote'));
  await app.captureScreen('care-plan-form-note');
  await app.pressButton(t('common.close'));
  await app.captureScreen('care-plan-form-discard');
  await app.pressButton(t('common.discard.cancel'));
  await app.pressButton(t('common.save'));
  await app.captureScreen('care-plan-boundary-without-topic');
});

for (const [scenario, name] of [
  ['free-month', 'care-plan-limit'],
  ['lapsed', 'care-plan-lapsed'],
]) {
  test(`limit note (${scenario}) @main`, async ({ app, page }) => {
    await openCarePlan(app, { scenario });
    await page.getByRole('button', { name: LIKE.partnerWords }).waitFor();
    await scrollToElement(page.getByText(app.t('carePlan.limit.title')));
    await app.captureScreen(name);
  });
}

test('swiped boundary', async ({ app, page }) => {
  await openCarePlan(app, { scenario: 'pro-week' });
  const card = page.getByRole('button', { name: BOUNDARY.partnerWords });
  const direction = await card.evaluate((element) => getComputedStyle(element).direction);
  await swipeElement(card, { offsetX: direction === 'rtl' ? 130 : -130 });
  await app.captureScreen('care-plan-swiped');
});

test('long list', async ({ app }) => {
  await openCarePlan(app, { scenario: 'pro-decade' });
  await app.captureScreen('care-plan-long-list');
});

test('topics to avoid @main', async ({ app }) => {
  const { t } = app;
  await openCarePlan(app, { scenario: 'free-month' });
  await app.pressButton(t('carePlan.topicsToAvoid.title'));
  await app.captureScreen('care-plan-topics-to-avoid');
  await app.pressRole('switch', t('carePlan.topics.photos'));
  await app.captureScreen('care-plan-topics-to-avoid-selected');
});
