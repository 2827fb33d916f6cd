const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's test environment, with byte types that Node's WebCrypto results are instances of. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ArrayBuffer, Uint8Array });
  }
};
