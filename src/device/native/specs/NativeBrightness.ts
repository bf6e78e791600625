import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Applies only while the app is in front. False restores the user's brightness. */
  setMaximized(isMaximized: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBrightness');
