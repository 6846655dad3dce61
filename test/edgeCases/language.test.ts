import { screen } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n';
import german from '../../src/i18n/locales/de';
import { createMission } from '../support/factories';
import { renderApp } from '../support/renderApp';

test.each([
  [['zh-TW'], 'zh-Hant', 'ltr'],
  [['zh-Hans-HK'], 'zh-Hans', 'ltr'],
  [['pt-PT'], 'pt-BR', 'ltr'],
  [['es-419'], 'es', 'ltr'],
  [['sv-SE', 'de-DE'], 'de', 'ltr'],
  [['he-IL'], 'en', 'ltr'],
  [['ar-EG'], 'ar', 'rtl'],
])('the languages %j select %s, laid out %s', (languageTags, locale, direction) => {
  const i18n = createI18n({ languageTags, regionCode: 'US', uses24HourClock: true });

  expect(i18n).toMatchObject({ locale, direction });
});

describe('after the language changes to German in the system settings', () => {
  const mission = createMission();

  async function switchToGerman() {
    const { resumeApp, services } = await renderApp({
      missions: [mission],
      settings: { reminderOn: true },
    });
    services.localization.preferences.languageTags = ['de-DE'];
    await resumeApp();
    return services;
  }

  test('the screen is in German', async () => {
    await switchToGerman();

    expect(screen.getByText(german.prompts[mission.promptId].text)).toBeOnTheScreen();
  });

  test('the widget is in German', async () => {
    const { widget } = await switchToGerman();

    expect(widget.snapshot.promptShort).toBe(german.prompts[mission.promptId].widgetText);
  });

  test('scheduled notifications are in German', async () => {
    const { notifications } = await switchToGerman();

    expect(notifications.schedule[0].body).toBe(german.notifications.reminder.body);
  });
});
