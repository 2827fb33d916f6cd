import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { FALLBACK_LANGUAGE, type Language } from '../../src/provider/language/languages';

/** The texts of one key by plural form. A key that is not a plural has the single form ''. */
export type Forms = Map<string, string>;
export type Catalogue = Map<string, Forms>;
export type Fingerprints = Record<string, string>;

const PLURAL_KEY = /^(.+)_(zero|one|two|few|many|other)$/;

/**
 * A language's texts by dotted key, from the mobile package at `root`. A value that is not a
 * string is read as empty. Throws, naming the file, when that is absent or not JSON.
 */
export function readCatalogue(root: string, language: Language): Catalogue {
  const catalogue: Catalogue = new Map();
  const visit = (value: unknown, path: string[]): void => {
    if (typeof value === 'object' && value !== null) {
      for (const [name, child] of Object.entries(value)) visit(child, [...path, name]);
      return;
    }
    const [, key = path.join('.'), form = ''] = PLURAL_KEY.exec(path.join('.')) ?? [];
    const forms: Forms = catalogue.get(key) ?? new Map();
    catalogue.set(key, forms.set(form, typeof value === 'string' ? value : ''));
  };
  visit(readJson(join(root, 'src/locales', `${language}.json`)), []);
  return catalogue;
}

/** A short hash that changes when any form of an English text does. */
export function fingerprint(english: Forms): string {
  const text = JSON.stringify([...english].sort());
  return createHash('sha256').update(text).digest('hex').slice(0, 8);
}

/** The English that each of a language's texts was translated from. Empty before any accept. */
export function readFingerprints(root: string, language: Language): Fingerprints {
  const file = fingerprintsFile(root, language);
  return existsSync(file) ? (readJson(file) as Fingerprints) : {};
}

/** Records that every text now in a language's catalogue translates today's English. */
export function acceptTranslation(root: string, language: Language): void {
  const translated = readCatalogue(root, language);
  const entries = [...readCatalogue(root, FALLBACK_LANGUAGE)]
    .filter(([key]) => translated.has(key))
    .map(([key, english]) => [key, fingerprint(english)])
    .sort();
  const file = fingerprintsFile(root, language);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

function fingerprintsFile(root: string, language: Language): string {
  return join(root, 'src/locales/fingerprints', `${language}.json`);
}

function readJson(file: string): unknown {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(`Can't read ${file}: ${String(cause)}`, { cause });
  }
}
