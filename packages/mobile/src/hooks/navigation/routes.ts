import {
  useNavigation,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';

import type { ConsentRequest } from '../../provider/send/consent';

export type HomeRoutes = {
  Home: undefined;
  MyQr: undefined;
  Proof: undefined;
  Wallet: undefined;
  ShareDetail: { id: string };
};

export type SharesRoutes = {
  Shares: undefined;
  ShareDetail: { id: string };
};

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeRoutes> | undefined;
  SharesTab: NavigatorScreenParams<SharesRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<ParamListBase> | undefined;
};

/** The screens that cover the tabs. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The new document replaces the primary one, unless `adding`. */
  Setup: { adding?: boolean } | undefined;
  Profile: undefined;
  Scan: undefined;
  Consent: { link: string } | { ask: ConsentRequest };
  Subscription: undefined;
};

/** Navigation from a screen of the stack `Own`, which reaches the root's screens too. */
export const useScreens = <Own extends ParamListBase = RootRoutes>(): NativeStackNavigationProp<
  Own & RootRoutes
> => useNavigation();

/** Every stack slides in, and leaves the header to `Screen`. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
};
