import type { DeviceAuthentication } from '../services/DeviceAuthentication';
import NativeDeviceAuthentication from './specs/NativeDeviceAuthentication';

export const deviceAuthentication: DeviceAuthentication = {
  async authenticate(reason) {
    if (!NativeDeviceAuthentication.hasPasscode()) return 'unavailable';
    return (await NativeDeviceAuthentication.authenticate(reason)) ? 'authenticated' : 'denied';
  },
};
