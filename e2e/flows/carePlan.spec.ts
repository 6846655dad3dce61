import { SAMPLE_CARE_ITEMS } from '../../dev/scenarios/sampleText';
import { openCarePlan } from '../support/carePlan';
import { expect, test } from '../support/fixtures';
import { dragPointer, getCenter, swipeElement } from '../support/gestures';

const [BOUNDARY, LIKE] = SAMPLE_CARE_ITEMS;

function getCard(page, { partnerWords }) {
  return page.getByRole('button', { name: partnerWords });
}

for (const [locale, offsetX] of [
  ['en-GB', -130],
  ['ar-EG', 130],
]) {
  test.describe(`swiping in ${locale}`, () => {
    test.use({ locale });
    test.beforeEach(({ app }) => openCarePlan(app, { scenario: 'pro-week' }));

    test('toward the start deletes after confirmation', async ({ app, page }) => {
      await swipeElement(getCard(page, BOUNDARY), { offsetX });
      await expect(page.getByRole('alertdialog')).toContainText(BOUNDARY.partnerWords);
      await app.pressButton(app.t('common.delete'));

      await expect(getCard(page, LIKE)).toBeVisible();
      await expect(getCard(page, BOUNDARY)).toHaveCount(0);
    });

    test('toward the end leaves the card pressable', async ({ page }) => {
      await swipeElement(getCard(page, BOUNDARY), { offsetX: -offsetX });
      await getCard(page, BOUNDARY).click();

      await expect(page.getByRole('textbox')).toHaveValue(BOUNDARY.partnerWords);
    });
  });
}

test('returns a swiped card to its position on Cancel', async ({ app, page }) => {
  await openCarePlan(app, { scenario: 'pro-week' });
  const card = getCard(page, BOUNDARY);
  const { x: initialX } = await card.boundingBox();

  await swipeElement(card, { offsetX: -130 });
  await app.pressButton(app.t('common.cancel'));

  await expect.poll(async () => (await card.boundingBox()).x).toBeCloseTo(initialX, 0);
});

test('releasing a drag does not open the form', async ({ app, page }) => {
  await openCarePlan(app, { scenario: 'pro-week' });
  const card = getCard(page, BOUNDARY);
  await card.hover();
  const center = await getCenter(card);
  const { x: leftX } = await card.boundingBox();

  await dragPointer(page, center, { x: leftX, y: center.y });

  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test.describe('on a short screen', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a vertical drag scrolls the last card clear of Add', async ({ app, page }) => {
    await openCarePlan(app, { scenario: 'pro-week' });
    const addButton = page.getByRole('button', { name: app.t('common.add'), exact: true });
    const { y: buttonTop } = await addButton.boundingBox();

    await swipeElement(getCard(page, BOUNDARY), { offsetY: -250 });

    await expect
      .poll(() => getCard(page, LIKE).evaluate((card) => card.getBoundingClientRect().bottom))
      .toBeLessThan(buttonTop);
  });
});

test('renders fewer than 30 of 300 cards', async ({ app, page }) => {
  await openCarePlan(app, { scenario: 'pro-decade' });
  const cards = page.getByRole('button', { name: /^“/ });
  await expect(cards.nth(10)).toBeAttached();

  expect(await cards.count()).toBeLessThan(30);
});

test('a tap on a topic chip checks it', async ({ app, page }) => {
  await openCarePlan(app, { scenario: 'first-day' });
  await app.pressButton(app.t('common.add'));
  const chip = page.getByRole('checkbox', { name: app.t('carePlan.topics.gifts') });

  await chip.tap();

  await expect(chip).toBeChecked();
});
