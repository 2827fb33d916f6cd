import type { TextStyle, ViewStyle } from 'react-native';

import type english from '../../locales/en.json';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type FontWeight = 'regular' | 'bold';
export type Direction = 'ltr' | 'rtl';

/** What one language needs at run time. */
export interface LanguageData {
  catalogue: object;
  /** The CLDR name of a region, or undefined where CLDR has none. */
  regionName: (alpha2: string) => string | undefined;
}

/** Loads one language and no other. Rejects when a browser can't fetch it. */
export type LoadLanguage = (language: Language) => Promise<LanguageData>;

/** The text style that draws a language in its own font and regional glyphs. */
export type FontFor = (language: Language, weight: FontWeight) => TextStyle;

/** The phone or browser around the app. */
export interface LanguageHost {
  /** BCP 47 tags, the most wanted first. */
  preferredLanguages: () => readonly string[];
  /** Tells the system which language the app now shows. */
  announce: (language: Language) => void;
}

/** Props that make a View lay out everything inside it in one direction. */
export interface DirectionProps {
  dir?: Direction;
  style: ViewStyle;
}

export type DirectionPropsFor = (direction: Direction) => DirectionProps;
