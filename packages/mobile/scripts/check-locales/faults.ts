import cldr from 'cldr-core/supplemental/plurals.json';

import {
  FALLBACK_LANGUAGE,
  isRtlLanguage,
  type Language,
} from '../../src/provider/language/languages';
import { fingerprint, readCatalogue, readFingerprints, type Forms } from './catalogue';
import { findKeyUsage } from './usage';

const PLURAL_RULES: Record<string, object> = cldr.supplemental['plurals-type-cardinal'];
const PLACEHOLDER = /\{\{(.*?)\}\}/g;
const RTL_SIGN = /[\p{Script=Arabic}\p{Script=Hebrew}\u200f]/u;

/**
 * Every fault of one language in the mobile package at `root`, each as a line that starts with
 * the key. English is also checked against the source. Throws when a file can't be read.
 */
export function findFaults(root: string, language: Language): string[] {
  const english = readCatalogue(root, FALLBACK_LANGUAGE);
  const catalogue = readCatalogue(root, language);
  const fingerprints = readFingerprints(root, language);
  const isUsed = language === FALLBACK_LANGUAGE ? findKeyUsage(root) : undefined;
  const faults: string[] = [];

  for (const [key, source] of english) {
    const forms = catalogue.get(key);
    if (!forms) {
      faults.push(`${key}: missing`);
      continue;
    }
    faults.push(...formFaults(key, source, forms, language));
    if (isUsed) {
      if (!isUsed(key)) faults.push(`${key}: unused, no source file names it`);
    } else if (fingerprints[key] !== fingerprint(source)) {
      faults.push(`${key}: stale, compare it with the English, then run --accept ${language}`);
    }
  }
  for (const key of catalogue.keys()) {
    if (!english.has(key)) faults.push(`${key}: unused, English has no such key`);
  }
  return faults;
}

function formFaults(key: string, source: Forms, forms: Forms, language: Language): string[] {
  const needed = source.has('') ? [''] : pluralForms(language, source);
  const label = (form: string): string => (form ? `${key}_${form}` : key);
  return [
    ...needed.flatMap((form) => {
      const text = forms.get(form);
      const faults =
        text === undefined
          ? [form ? 'missing plural form' : 'missing']
          : [...placeholderFaults(text, form, source, language), ...textFaults(text, language)];
      return faults.map((fault) => `${label(form)}: ${fault}`);
    }),
    ...[...forms.keys()]
      .filter((form) => !needed.includes(form))
      .map((form) => `${label(form)}: unused, this text takes no such form`),
  ];
}

/** CLDR's forms, plus i18next's own `_zero` where the English has one. */
function pluralForms(language: Language, source: Forms): string[] {
  const rules = PLURAL_RULES[language.replace(/-.*/, '')];
  if (!rules) throw new Error(`CLDR has no plural rules for ${language}`);
  const forms = Object.keys(rules).map((name) => name.replace('pluralRule-count-', ''));
  return [...new Set(source.has('zero') ? ['zero', ...forms] : forms)];
}

function placeholderFaults(
  text: string,
  form: string,
  source: Forms,
  language: Language,
): string[] {
  const reference = source.get(form === 'zero' && source.has(form) ? form : 'other');
  const expected = placeholders(reference ?? source.get('') ?? '');
  const found = placeholders(text);
  const lost = expected.filter(
    (name) => !found.includes(name) && !(name === 'count' && namesItsNumber(form, language)),
  );
  const invented = found.filter((name) => !expected.includes(name) && !(name === 'count' && form));
  return [
    ...lost.map((name) => `lost placeholder {{${name}}}`),
    ...invented.map((name) => `invented placeholder {{${name}}}`),
  ];
}

function placeholders(text: string): string[] {
  return [...new Set([...text.matchAll(PLACEHOLDER)].map(([, name = '']) => name.trim()))];
}

/** "One child" may leave out the count, but not in Russian, where `one` also means 21. */
function namesItsNumber(form: string, language: Language): boolean {
  if (!['zero', 'one', 'two'].includes(form)) return false;
  const rules = new Intl.PluralRules(language);
  return [21, 22, 101, 102].every((count) => rules.select(count) !== form);
}

function textFaults(text: string, language: Language): string[] {
  if (text.trim() === '') return ['empty'];
  const words = text.replace(PLACEHOLDER, '');
  if (/[{}]/.test(words)) return ['broken placeholder'];
  // Android and browsers take a paragraph's direction from its first letter, or a value's mark.
  const [first = ''] = /[\p{L}\u200f]/u.exec(text.replace(PLACEHOLDER, '\u200f')) ?? [];
  if (isRtlLanguage(language) && RTL_SIGN.test(words) && first && !RTL_SIGN.test(first)) {
    return ['starts left to right, reorder it or put \\u200f first'];
  }
  return [];
}
