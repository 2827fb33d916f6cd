/** The app's languages in the picker's order, each under its own name. */
export const LANGUAGES = [
  { tag: 'en', name: 'English', rtl: false },
  { tag: 'fr', name: 'Français', rtl: false },
  { tag: 'cs', name: 'Čeština', rtl: false },
  { tag: 'da', name: 'Dansk', rtl: false },
  { tag: 'de', name: 'Deutsch', rtl: false },
  { tag: 'es', name: 'Español', rtl: false },
  { tag: 'it', name: 'Italiano', rtl: false },
  { tag: 'nl', name: 'Nederlands', rtl: false },
  { tag: 'nb', name: 'Norsk bokmål', rtl: false },
  { tag: 'pl', name: 'Polski', rtl: false },
  { tag: 'pt', name: 'Português', rtl: false },
  { tag: 'ro', name: 'Română', rtl: false },
  { tag: 'fi', name: 'Suomi', rtl: false },
  { tag: 'sv', name: 'Svenska', rtl: false },
  { tag: 'tr', name: 'Türkçe', rtl: false },
  { tag: 'ru', name: 'Русский', rtl: false },
  { tag: 'uk', name: 'Українська', rtl: false },
  { tag: 'he', name: 'עברית', rtl: true },
  { tag: 'ar', name: 'العربية', rtl: true },
  { tag: 'hi', name: 'हिन्दी', rtl: false },
  { tag: 'zh-Hans', name: '简体中文', rtl: false },
  { tag: 'zh-Hant', name: '繁體中文', rtl: false },
  { tag: 'ja', name: '日本語', rtl: false },
  { tag: 'ko', name: '한국어', rtl: false },
] as const;

export type Language = (typeof LANGUAGES)[number]['tag'];

export const LANGUAGE_TAGS: readonly Language[] = LANGUAGES.map(({ tag }) => tag);

/** Shown when the phone lists none of ours, and wherever a catalogue lacks a text. */
export const FALLBACK_LANGUAGE = 'en' satisfies Language;

// Android still reports Hebrew under its withdrawn code; readers of Nynorsk also read Bokmål.
const ALIASES = new Map([
  ['iw', 'he'],
  ['no', 'nb'],
  ['nn', 'nb'],
]);
const TRADITIONAL_CHINESE = ['hant', 'tw', 'hk', 'mo'];

/** Whether a value, such as a stored setting, is the tag of one of `LANGUAGES`. */
export function isLanguage(value: unknown): value is Language {
  return LANGUAGE_TAGS.some((tag) => tag === value);
}

/** Whether a language is written from right to left. */
export function isRtlLanguage(language: string): boolean {
  return LANGUAGES.some(({ tag, rtl }) => rtl && tag === language);
}

/** The first of the phone's languages that the app has, in the phone's order, or else English. */
export function chooseLanguage(preferred: readonly string[]): Language {
  return preferred.map(withoutRegion).find(isLanguage) ?? FALLBACK_LANGUAGE;
}

function withoutRegion(tag: string): string {
  const [base = '', ...rest] = tag.toLowerCase().split(/[-_#]+/);
  if (base !== 'zh' && base !== 'yue') return ALIASES.get(base) ?? base;
  if (rest.includes('hans')) return 'zh-Hans';
  const traditional = base === 'yue' || rest.some((part) => TRADITIONAL_CHINESE.includes(part));
  return traditional ? 'zh-Hant' : 'zh-Hans';
}
