import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the device zone's offset at `epochMs`, positive east of UTC. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTimeZone');
