import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from './renderApp';

export async function openCarePlan(options) {
  const app = await renderApp(options);
  await app.openTab('Care Plan');
  return app;
}

export async function openSpecialDays(options) {
  const app = await openCarePlan(options);
  await app.pressButton(/^Special days/);
  return app;
}

export async function typePartnerWords(partnerWords) {
  await fireEvent.changeText(screen.getByLabelText('Their words'), partnerWords);
}

/** Opens the form from the Care Plan tab and fills it without saving. */
export async function fillNewCareItem(app, category, partnerWords) {
  await app.pressButton('Add');
  await app.pressRole('radio', category);
  await typePartnerWords(partnerWords);
}

/** Performs a card's accessibility action. Jest cannot swipe. */
export async function requestDeletion(name) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTimers();
}
