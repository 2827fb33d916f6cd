import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether the phone has biometrics or a passcode to ask for. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics, with the passcode as the fallback. Rejects unless the owner passes. */
  confirm(reason: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePresence');
