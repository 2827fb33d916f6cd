import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * The platform's passkeys, with WebAuthn's JSON forms in and out. Both methods reject with the
 * `code` `cancelled`, `no_passkey` (Android only: iOS shows its own sheet) or `failed`.
 */
export interface Spec extends TurboModule {
  /** PublicKeyCredentialCreationOptionsJSON to RegistrationResponseJSON. */
  create(optionsJson: string): Promise<string>;
  /** PublicKeyCredentialRequestOptionsJSON to AuthenticationResponseJSON. */
  sign(optionsJson: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePasskeys');
