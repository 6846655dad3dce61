export async function finishFirstRun(app) {
  for (const label of ['Continue', 'Continue', 'Continue', 'I understand', 'Not now']) {
    await app.pressButton(label);
  }
}
