import './reportReactNativeVersion';
import type { ReactElement } from 'react';
import { AppRegistry, View } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { getDirection } from '../../src/i18n/locales';
import { resolveLocale } from '../../src/i18n/resolveLocale';
import { applyFontScale } from './applyFontScale';
import { createBrowserServices } from './createBrowserServices';
import { reportFrameSize } from './reportFrameSize';

const query = new URLSearchParams(location.search);
const services = createBrowserServices(query);
const { locale } = resolveLocale(navigator.languages);
const rootElement = document.getElementById('root')!;
reportFrameSize(rootElement);
if (query.has('fontScale')) applyFontScale(Number(query.get('fontScale')));

function Preview(): ReactElement {
  // react-native-web resolves start and end from these attributes, not from the `direction` style.
  const languageAttributes = { lang: locale, dir: getDirection(locale) };
  return (
    <View {...languageAttributes} style={{ flex: 1 }}>
      <App services={services} />
    </View>
  );
}

performance.mark('launch');
AppRegistry.registerComponent(appName, () => Preview);
AppRegistry.runApplication(appName, {
  // @ts-expect-error react-native-web takes a DOM element where React Native takes a number.
  rootTag: rootElement,
});
