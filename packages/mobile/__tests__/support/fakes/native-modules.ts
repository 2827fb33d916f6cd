import { Buffer } from 'node:buffer';

import { ReactNativeBlobUtil } from './files';
import { RNKeychainManager } from './keychain';

/**
 * The TurboModules of the test phone, by their registered names. A test changes an answer with,
 * for example, `nativeModules.NativePresence.confirm.mockRejectedValueOnce(nativeError('cancelled'))`.
 */
export const nativeModules = {
  NativeDevice: {
    serverHost: jest.fn(() => 'identity-check.test'),
    setTextLocale: jest.fn(),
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
  QuickBase64: {
    base64FromArrayBuffer: (bytes: ArrayBuffer) => Buffer.from(bytes).toString('base64'),
    base64ToArrayBuffer: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
  },
  ReactNativeBlobUtil,
  RNBootSplash: { getConstants: () => ({}), hide: jest.fn().mockResolvedValue(undefined) },
  RNGetRandomValues: {},
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager,
  RNShare: { getConstants: () => ({}), open: jest.fn().mockResolvedValue({ success: true }) },
};
