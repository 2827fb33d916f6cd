// Checks the catalogues against English and the source. See docs/languages.md.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { FALLBACK_LANGUAGE, isLanguage, LANGUAGE_TAGS } from '../src/provider/language/languages';
import { acceptTranslation } from './check-locales/catalogue';
import { findFaults } from './check-locales/faults';

const root = fileURLToPath(new URL('..', import.meta.url));

function run(): string[] {
  const { only, accept } = parseArgs({
    options: { only: { type: 'string' }, accept: { type: 'string' } },
  }).values;
  const tag = accept ?? only;
  if (tag !== undefined && !isLanguage(tag)) {
    return [`Unknown language "${tag}". Use one of: ${LANGUAGE_TAGS.join(' ')}`];
  }
  if (tag && accept && tag !== FALLBACK_LANGUAGE) acceptTranslation(root, tag);
  return (tag ? [tag] : LANGUAGE_TAGS).flatMap((language) =>
    findFaults(root, language).map((fault) => `${language} ${fault}`),
  );
}

try {
  const faults = run();
  console.log(faults.join('\n') || 'No faults in the catalogues.');
  process.exitCode = faults.length > 0 ? 1 : 0;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
