import { Linking, Platform } from 'react-native';
import {
  getCountry,
  getLocales,
  openAppLanguageSettings,
  uses24HourClock,
} from 'react-native-localize';
import type { Localization } from '../services/Localization';

const ANDROID_13_API_LEVEL = 33;

export const localization: Localization = {
  getPreferences: () => ({
    // react-native-localize reports region 419 (Latin America) as UN.
    languageTags: getLocales().map(({ languageTag }) => languageTag.replace(/-UN$/, '-419')),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
  openLanguageSettings() {
    const hasLanguageScreen = Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
    return hasLanguageScreen ? openAppLanguageSettings() : Linking.openSettings();
  },
};
