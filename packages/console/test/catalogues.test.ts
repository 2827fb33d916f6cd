import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { ERROR_STATUS } from '@identity-check/common';

const SOURCE = new URL('../src/', import.meta.url);
const FORM_RULES = new URL('../../common/src/forms/', import.meta.url);

const codeIn = (folder: URL) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(new URL(file, folder), 'utf8'))
    .join('\n');

const flat = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flat(value, `${prefix}${key}.`),
  );

const catalogue = (part: string, language: string) =>
  flat(
    JSON.parse(readFileSync(new URL(`locales/${part}/${language}.json`, SOURCE), 'utf8')) as object,
  );

const code =
  codeIn(SOURCE) +
  codeIn(FORM_RULES) +
  readFileSync(new URL('../../common/src/links/fragment.ts', import.meta.url), 'utf8');
const templates = [...code.matchAll(/`([a-z]\w*\.[\w.]*\$\{[^`]*)`/g)].map(
  ([, template = '']) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`),
);

function isUsed(key: string) {
  const [group, name = ''] = key.split('.');
  if (group === 'errors')
    return name in ERROR_STATUS || name === 'unreachable' || code.includes(`'${name}'`);
  const base = key.replace(/_(one|other)$/, '');
  return (
    new RegExp(`['"]${base}['"]`).test(code) || templates.some((pattern) => pattern.test(base))
  );
}

const parts = readdirSync(new URL('locales/', SOURCE)).filter((name) => !name.includes('.'));

for (const part of parts) {
  void test(`${part}: French has the same keys and placeholders as English`, () => {
    const shape = (language: string) =>
      Object.fromEntries(
        catalogue(part, language).map(([key, text]) => [
          key,
          text && (text.match(/\{\{.*?\}\}/g) ?? []).sort(),
        ]),
      );
    assert.deepEqual(shape('fr'), shape('en'));
  });

  void test(`${part}: every key is used`, () => {
    assert.deepEqual(
      catalogue(part, 'en').filter(([key]) => !isUsed(key)),
      [],
    );
  });
}
