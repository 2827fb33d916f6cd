// Import this first. It leaves the globals as Hermes and React Native have them, then runs the
// app's own polyfills.
import './fakes/network';

const keepOnly = (owner: object, kept: string[]) =>
  Object.getOwnPropertyNames(owner).filter((name) => !kept.includes(name));

const MISSING: [object, string[]][] = [
  [globalThis, ['crypto', 'Crypto', 'CryptoKey', 'SubtleCrypto', 'Buffer', 'WebAssembly']],
  [globalThis, ['TextDecoder', 'DOMException', 'structuredClone', 'URL', 'URLSearchParams']],
  [Intl, keepOnly(Intl, ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'])],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];
for (const [owner, names] of MISSING) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

const reactNative = (file: string) => jest.requireActual(`react-native/Libraries/${file}`).default;

Object.assign(globalThis, {
  XMLHttpRequest: reactNative('Network/XMLHttpRequest'),
  // Its native side never connects here, so the app falls back to polling.
  WebSocket: reactNative('WebSocket/WebSocket'),
  FormData: reactNative('Network/FormData'),
  ...jest.requireActual<object>('abort-controller/dist/abort-controller'),
  fetch: () => Promise.reject(new Error('The app is expected to call through axios')),
});

// Of Expo's entry, only the polyfills can run without its native modules.
jest.doMock('expo', () => jest.requireActual('expo/src/winter/runtime.native'));
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

jest.requireActual('../../src/polyfills');
