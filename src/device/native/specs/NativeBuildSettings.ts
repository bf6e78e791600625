import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Values that Gradle and Xcode fix at build time. */
export interface Spec extends TurboModule {
  getApiUrl(): string;
  /** False in an Android build without a Google Maps key, where mounting a map crashes. */
  isMapAvailable(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
