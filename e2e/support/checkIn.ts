import { MAX_EFFORT } from '../../src/domain/schemas';

/** Chooses `outcome` and `effort` in the open check-in sheet, without saving. */
export async function fillCheckIn({ t, pressRole }, { outcome = 'well', effort = 4 } = {}) {
  await pressRole('radio', t(`common.outcomes.${outcome}`));
  await pressRole('radio', t('today.checkIn.effortValue', { effort, maxEffort: MAX_EFFORT }));
}

export async function openFilledCheckIn(app, checkIn) {
  await app.pressButton(app.t('today.actions.done'));
  await fillCheckIn(app, checkIn);
}

export async function completeMission(app, checkIn) {
  await openFilledCheckIn(app, checkIn);
  await app.pressButton(app.t('common.save'));
}
