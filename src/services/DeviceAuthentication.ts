/** `unavailable` means that the device has no passcode. `denied` includes cancellation. */
export type AuthenticationResult = 'authenticated' | 'denied' | 'unavailable';

export interface DeviceAuthentication {
  /** Asks for biometrics or the device passcode, showing the translated `reason`. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}
