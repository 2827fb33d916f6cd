import english from '../../locales/en.json';
import type { LoadLanguage } from './types';

// English is in the first download, since every language falls back to it.
const catalogues = import.meta.glob<object>(['../../locales/*.json', '!**/en.json'], {
  import: 'default',
});

export const loadLanguage: LoadLanguage = async (language) => {
  const regions = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  return {
    catalogue: (await catalogues[`../../locales/${language}.json`]?.()) ?? english,
    regionName: (alpha2) => regions.of(alpha2),
  };
};
