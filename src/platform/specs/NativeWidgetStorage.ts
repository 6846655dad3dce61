import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Atomically writes `snapshotJson` where the widgets read it, then reloads them. */
  writeSnapshot(snapshotJson: string): Promise<void>;
  /** Deletes the snapshot, then reloads the widgets. */
  clearSnapshot(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetStorage');
