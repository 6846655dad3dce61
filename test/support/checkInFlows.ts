export async function fillCheckIn({ pressRole }, { outcome = 'Went well', effort = 4 } = {}) {
  await pressRole('radio', outcome);
  await pressRole('radio', `Effort ${effort} of 5`);
}

export async function completeMission(app, checkIn) {
  await app.pressButton('Done');
  await fillCheckIn(app, checkIn);
  await app.pressButton('Save');
}
