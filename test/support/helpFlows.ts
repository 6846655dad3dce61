import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

/** Renders the app with `options` and opens the Help tab. */
export async function openHelp(options) {
  const app = await renderApp(options);
  await app.openTab('Help');
  return app;
}

/** Renders the app with `options` at the first card of "We argued", which has five cards. */
export async function startFlow(options) {
  const app = await openHelp(options);
  await app.pressButton('We argued');
  return app;
}

/** Presses Next until "What did you notice?" shows. Returns what `inspectCard` gave on each card. */
export async function advanceToQuestion({ pressButton }, inspectCard) {
  const results = [];
  while (screen.queryByRole('button', { name: 'Next' })) {
    results.push(inspectCard?.());
    await pressButton('Next');
  }
  return results;
}

/** Renders the app with `options` at the question of "We argued", with one answer chosen. */
export async function answerQuestion(options) {
  const app = await startFlow(options);
  await advanceToQuestion(app);
  await app.pressRole('checkbox', 'Pausing helped me');
  return app;
}
