import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `SERVER_HOST` from the build settings. */
  serverHost(): string;
  /** Milliseconds since the phone started, sleep included. The user can't set this clock. */
  uptimeMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
