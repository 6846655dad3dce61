export async function acceptDisclaimer({ pressButton }) {
  for (const label of ['Continue', 'Continue', 'Continue', 'I understand']) {
    await pressButton(label);
  }
}
