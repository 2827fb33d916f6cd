import { getLocales } from 'react-native-localize';

import NativeDevice from '../../specs/NativeDevice';
import type { LanguageHost } from './types';

export const host: LanguageHost = {
  preferredLanguages: () => getLocales().map(({ languageTag }) => languageTag),
  announce: (language) => NativeDevice.setTextLocale(language),
};
