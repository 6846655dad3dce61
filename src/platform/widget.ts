import { Linking } from 'react-native';
import type { Widget } from '../services/Widget';
import NativeWidgetStorage from './specs/NativeWidgetStorage';

const WIDGET_URL = 'carehabit://today';

export const widget: Widget = {
  writeSnapshot: (snapshot) => NativeWidgetStorage.writeSnapshot(JSON.stringify(snapshot)),
  clearSnapshot: () => NativeWidgetStorage.clearSnapshot(),
  onPress(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url === WIDGET_URL) listener();
    });
    return () => subscription.remove();
  },
};
