import { FREE_LIMITS } from '../../src/domain/limits';

/** Opens the Pro sheet from Today, for a free user who has used no alternate. */
export async function exhaustAlternates(app) {
  for (let pressCount = 0; pressCount <= FREE_LIMITS.alternatesPerDay; pressCount++) {
    await app.pressButton(app.t('today.actions.anotherChoice'));
  }
}

export async function openProFromSettings(app) {
  await app.pressButton(app.t('common.settings'));
  await app.pressRow(app.t('settings.pro.title'));
}
