import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FALLBACK_LANGUAGE, LANGUAGE_TAGS } from '../../src/provider/language/languages';
import { readCatalogue } from '../check-locales/catalogue';

const INFO_PLIST = 'ios/IdentityCheck/Info.plist';
const STRING_CATALOG = 'ios/IdentityCheck/InfoPlist.xcstrings';
const LOCALES_CONFIG = 'android/app/src/main/res/xml/locales_config.xml';

const USAGE_KEYS = Object.entries({
  NFCReaderUsageDescription: 'permissions.nfc',
  NSCameraUsageDescription: 'permissions.camera',
  NSFaceIDUsageDescription: 'permissions.faceId',
});

/**
 * What the native projects' language files must hold, by path in the mobile package at `root`.
 * Throws when English or Info.plist lacks one of the permission texts.
 */
export function nativeTextFiles(root: string): Record<string, string> {
  return {
    [INFO_PLIST]: infoPlist(root),
    [STRING_CATALOG]: stringCatalog(root),
    [LOCALES_CONFIG]: localesConfig(),
  };
}

function infoPlist(root: string): string {
  const english = readCatalogue(root, FALLBACK_LANGUAGE);
  return USAGE_KEYS.reduce(
    (plist, [name, key]) => {
      const entry = new RegExp(`(<key>${name}</key>\\s*<string>)[^<]*`);
      const text = english.get(key)?.get('');
      if (!text) throw new Error(`en.json lacks ${key}`);
      if (!entry.test(plist)) throw new Error(`${INFO_PLIST} lacks ${name}`);
      const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      return plist.replace(entry, (_entry, start: string) => start + escaped);
    },
    readFileSync(join(root, INFO_PLIST), 'utf8'),
  );
}

function stringCatalog(root: string): string {
  const catalogues = LANGUAGE_TAGS.map((tag) => [tag, readCatalogue(root, tag)] as const);
  const strings = USAGE_KEYS.map(([name, key]) => {
    const localizations = catalogues.flatMap(([tag, catalogue]) => {
      const value = catalogue.get(key)?.get('');
      return value ? [[tag, { stringUnit: { state: 'translated', value } }]] : [];
    });
    return [name, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }];
  });
  const file = {
    sourceLanguage: FALLBACK_LANGUAGE,
    strings: Object.fromEntries(strings),
    version: '1.0',
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** Android words its own permission dialogs. This list feeds its per-app language setting. */
function localesConfig(): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Written by scripts/native-texts.ts. -->',
    '<locale-config xmlns:android="http://schemas.android.com/apk/res/android">',
    ...LANGUAGE_TAGS.map((tag) => `    <locale android:name="${tag}" />`),
    '</locale-config>',
    '',
  ].join('\n');
}
