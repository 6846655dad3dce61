import { Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Clock } from '../domain/clock';
import type { Billing } from '../services/Billing';
import type { Services } from '../services/Services';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { createBackupFiles } from './createBackupFiles';
import { createNotifications } from './createNotifications';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { deviceAuthentication } from './deviceAuthentication';
import { localization } from './localization';
import { openDatabase } from './openDatabase';
import { widget } from './widget';

function logError(error: unknown): void {
  console.warn(error);
}

export function createPhoneServices(createBilling: (clock: Clock) => Billing): Services {
  return {
    openDatabase,
    openUrl: (url) => Linking.openURL(url),
    playHaptic: () => trigger('impactLight'),
    logError,
    appLifecycle,
    backupFiles: createBackupFiles(logError),
    billing: createBilling(clock),
    clock,
    deviceAuthentication,
    localization,
    notifications: createNotifications(),
    widget,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
