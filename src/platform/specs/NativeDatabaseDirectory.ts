import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Creates the database's directory, excludes it from cloud backups and returns its absolute
   * path. Throws if either step fails.
   */
  prepareDirectory(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDatabaseDirectory');
