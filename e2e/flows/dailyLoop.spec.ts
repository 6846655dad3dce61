import { completeMission, openFilledCheckIn } from '../support/checkIn';
import { expect, test } from '../support/fixtures';
import { dragPointer } from '../support/gestures';
import { finishFirstRun } from '../support/onboarding';

test('a mission completed after the first run is still done after a reload', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await finishFirstRun(app);
  await completeMission(app);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Done for today' })).toBeVisible();
});

for (const { locale, startX, endX } of [
  { locale: 'en-GB', startX: 300, endX: 90 },
  { locale: 'ar-EG', startX: 90, endX: 300 },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a swipe against the reading direction shows the next first-run page', async ({
      app,
      page,
    }) => {
      await app.openPreview();

      await dragPointer(page, { x: startX, y: 300 }, { x: endX, y: 300 });

      await expect(
        page.getByRole('heading', { name: app.t('onboarding.respect.title') }),
      ).toBeInViewport({ ratio: 1 });
    });
  });
}

test('dragging the check-in sheet down closes it', async ({ app, page }) => {
  await app.openPreview({ scenario: 'first-day' });
  await openFilledCheckIn(app);
  const title = page.getByRole('heading', { name: 'How did it go?' });
  const { y } = await title.boundingBox();

  await dragPointer(page, { x: 195, y: y - 10 }, { x: 195, y: y + 200 });

  await expect(title).toBeHidden();
});

test('a 500-character note and Save both fit above the keyboard at 360×640', async ({
  app,
  page,
}) => {
  const keyboardHeight = 260;
  await page.setViewportSize({ width: 360, height: 640 - keyboardHeight });
  await app.openPreview({ scenario: 'first-day' });
  await openFilledCheckIn(app);

  await page.getByRole('textbox').fill('word '.repeat(99));
  await page.getByRole('textbox').pressSequentially('last.');

  const note = await page.getByRole('textbox').boundingBox();
  const save = page.getByRole('button', { name: 'Save' });
  await expect(save).toBeInViewport({ ratio: 1 });
  const lastLineBottom = note.y + note.height - 12;
  expect(lastLineBottom).toBeLessThanOrEqual((await save.boundingBox()).y);
});
