import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `SERVER_HOST` from the build settings. */
  serverHost(): string;
  /** Milliseconds since the phone started, sleep included. The user can't set this clock. */
  uptimeMs(): number;
  /** Android picks Chinese, Japanese and Korean glyph shapes by this locale. iOS ignores it. */
  setTextLocale(tag: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
