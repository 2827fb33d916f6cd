import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { acceptTranslation } from '../../scripts/check-locales/catalogue';
import { findFaults } from '../../scripts/check-locales/faults';
import { nativeTextFiles } from '../../scripts/native-texts/files';
import { LANGUAGE_TAGS, type Language } from '../../src/provider/language/languages';
import { fullIntl } from './hermes-intl';

// These scripts run on Node, with its whole Intl.
Object.assign(Intl, { PluralRules: fullIntl.PluralRules });

const ENGLISH = { to: 'To {{name}}', days_one: 'One day', days_other: '{{count}} days' };
const RUSSIAN = {
  to: 'Кому: {{name}}',
  days_one: '{{count}} день',
  days_few: '{{count}} дня',
  days_many: '{{count}} дней',
  days_other: '{{count}} дня',
};

let root: string;

function write(path: string, content: string) {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), content);
}

const writeTexts = (language: Language, send: object) =>
  write(`src/locales/${language}.json`, JSON.stringify({ send }));

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'locales-'));
  write('src/page.tsx', "<Text label={t('send.to')}>{t('send.days', { count })}</Text>;");
  write('scripts/none.ts', '');
  writeTexts('en', ENGLISH);
  writeTexts('ru', RUSSIAN);
  acceptTranslation(root, 'ru');
});

afterEach(() => rmSync(root, { recursive: true }));

describe('the catalogue check', () => {
  test('passes sound catalogues', () => {
    expect([...findFaults(root, 'en'), ...findFaults(root, 'ru')]).toEqual([]);
  });

  test.each([
    [{ to: undefined }, 'send.to: missing'],
    [{ to: ' ' }, 'send.to: empty'],
    [{ extra: 'Ещё' }, 'send.extra: unused, English has no such key'],
    [{ to: 'Кому' }, 'send.to: lost placeholder {{name}}'],
    [{ to: '{{name}} {{имя}}' }, 'send.to: invented placeholder {{имя}}'],
    [{ to: '{{name}}}' }, 'send.to: broken placeholder'],
    [{ days_few: undefined }, 'send.days_few: missing plural form'],
    [{ days_two: '{{count}} дня' }, 'send.days_two: unused, this text takes no such form'],
    [{ days_one: 'Один день' }, 'send.days_one: lost placeholder {{count}}'],
  ])('catches %j', (change, fault) => {
    writeTexts('ru', { ...RUSSIAN, ...change });
    expect(findFaults(root, 'ru')).toContain(fault);
  });

  test('calls a text stale from a change of its English until it is accepted', () => {
    writeTexts('en', { ...ENGLISH, days_one: 'A day' });
    expect(findFaults(root, 'ru')).toEqual([expect.stringMatching(/^send\.days: stale/)]);
    acceptTranslation(root, 'ru');
    expect(findFaults(root, 'ru')).toEqual([]);
  });

  test('finds a key that only a comment names, and follows templates', () => {
    write('src/page.tsx', "// t('send.to')\nt(`send.d${rest}`); t(`${any}`);");
    expect(findFaults(root, 'en')).toEqual(['send.to: unused, no source file names it']);
  });

  test('catches a right-to-left text that starts with a Latin word', () => {
    const days = { days_one: 'יום', days_two: 'יומיים', days_other: '{{count}} ימים' };
    writeTexts('he', { ...days, to: 'QR עבור {{name}}' });
    acceptTranslation(root, 'he');
    expect(findFaults(root, 'he')).toEqual([expect.stringMatching(/^send\.to: starts left/)]);
    writeTexts('he', { ...days, to: '\u200fQR עבור {{name}}' });
    expect(findFaults(root, 'he')).toEqual([]);
  });

  test('names a file that is not JSON', () => {
    write('src/locales/ru.json', '{');
    expect(() => findFaults(root, 'ru')).toThrow(/ru\.json/);
  });
});

describe('the system texts', () => {
  const PLIST = 'ios/IdentityCheck/Info.plist';
  const plist = (text: string) =>
    ['NFCReader', 'NSCamera', 'NSFaceID']
      .map((name) => `<key>${name}UsageDescription</key>\n<string>${text}</string>`)
      .join('\n');

  beforeEach(() => {
    write(PLIST, plist('old'));
    for (const tag of LANGUAGE_TAGS) {
      const text = `${tag} <$1> & "more"`;
      const permissions = { camera: text, faceId: text, nfc: text };
      write(`src/locales/${tag}.json`, JSON.stringify({ permissions }));
    }
  });

  test('come from the catalogues, escaped for each file', () => {
    const files = nativeTextFiles(root);
    const { strings } = JSON.parse(files['ios/IdentityCheck/InfoPlist.xcstrings']!);
    const { localizations } = strings.NSCameraUsageDescription;

    expect(files[PLIST]).toBe(plist('en &lt;$1> &amp; "more"'));
    expect(Object.keys(localizations)).toEqual(LANGUAGE_TAGS);
    expect(localizations.he.stringUnit.value).toBe('he <$1> & "more"');
  });

  test('are refused when Info.plist lacks a key', () => {
    write(PLIST, '');
    expect(() => nativeTextFiles(root)).toThrow('lacks NFCReaderUsageDescription');
  });
});
