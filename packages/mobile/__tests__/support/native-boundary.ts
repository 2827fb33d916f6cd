// Everything that is Swift, Kotlin or C++ on a phone is replaced here, and nothing else is.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { Linking, NativeModules } from 'react-native';
import { nativeModules } from './fakes/native-modules';

Object.assign(NativeModules, nativeModules);
jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./fakes/network'));

// The libraries' own fakes.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Libraries built on Nitro or Expo objects, which have no fake of their own.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-nitro-modules', () => require('./fakes/crypto-engine'));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///a%20b.onnx' }) }),
  },
}));
jest.mock('onnxruntime-react-native', () => ({
  InferenceSession: { create: jest.fn() },
  Tensor: jest.fn((type, data, dims) => ({ type, data, dims })),
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({ PhotoRecognizer: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  ...require('./fakes/camera').visionCamera,
  ...require('./fakes/frame-output').frameOutput,
}));
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('./fakes/camera').barcodeScanner,
);
