import { ReactNativeBlobUtil } from './files';
import { RNKeychainManager } from './keychain';

/**
 * The TurboModules of the test phone, by their registered names. A test changes an answer with,
 * for example, `nativeModules.NativePresence.confirm.mockRejectedValueOnce(nativeError('cancelled'))`.
 */
export const nativeModules = {
  NativeDevice: {
    serverHost: jest.fn(() => 'identity-check.test'),
    uptimeMs: jest.fn(() => performance.now()),
  },
  NativeFaceLandmarks: { detect: jest.fn().mockResolvedValue([]) },
  NativePasskeys: { create: jest.fn(), sign: jest.fn() },
  NativePresence: {
    isAvailable: jest.fn().mockResolvedValue(true),
    confirm: jest.fn().mockResolvedValue(undefined),
  },
  ImageResizer: { createResizedImage: jest.fn() },
  NativeWalletManager: { canAddPasses: jest.fn().mockResolvedValue(true) },
  NfcManager: {
    getConstants: () => ({}),
    addListener() {},
    removeListeners() {},
    isSupported: jest.fn((_technology, answer) => answer(null, false)),
  },
  ReactNativeBlobUtil,
  RNBootSplash: { getConstants: () => ({}), hide: jest.fn().mockResolvedValue(undefined) },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager,
  RNShare: { getConstants: () => ({}), open: jest.fn().mockResolvedValue({ success: true }) },
};
