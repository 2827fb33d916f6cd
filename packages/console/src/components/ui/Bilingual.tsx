import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../provider/language/language';

interface BilingualProps {
  text: ParseKeys;
  /** Values for the text's placeholders, in each language. */
  values?: (language: Language) => Record<string, string | number>;
}

/** A printed text in French, then in English, whatever the page's language. */
export function Bilingual({ text, values }: BilingualProps): ReactNode {
  const { t } = useTranslation();
  const inLanguage = (lng: Language) => t(text, { ...values?.(lng), lng });
  const [french, english] = [inLanguage('fr'), inLanguage('en')];
  return (
    <>
      <span lang="fr">{french}</span> {english !== french && <span lang="en">{english}</span>}
    </>
  );
}
