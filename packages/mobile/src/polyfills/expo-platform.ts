import { Platform } from 'react-native';

declare const process: { env: Record<string, string> };

// Expo's own Babel preset would write this into its modules.
process.env.EXPO_OS = Platform.OS;
