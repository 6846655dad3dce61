import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hasPasscode(): boolean;
  /** Asks for biometrics or the passcode. Resolves to false on failure or cancellation. */
  authenticate(reason: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceAuthentication');
