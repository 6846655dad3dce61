import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground,
  onForegroundChange(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      const isNowForeground = appState !== 'background';
      if (isNowForeground === wasForeground) return;
      wasForeground = isNowForeground;
      listener(isNowForeground);
    });
    return () => subscription.remove();
  },
};
