type Options = { service: string; accessible?: string };

/** The keychain's items by service, with the options that they were stored under. */
export const keychainItems = new Map<string, Options & { username: string; password: string }>();

/** The native half of react-native-keychain, in memory. */
export const RNKeychainManager = {
  async setGenericPasswordForOptions(options: Options, username: string, password: string) {
    keychainItems.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },
  async getGenericPasswordForOptions({ service }: Options) {
    return keychainItems.get(service) ?? false;
  },
  async resetGenericPasswordForOptions({ service }: Options) {
    keychainItems.delete(service);
    return true;
  },
};
