import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface BilingualProps {
  text: ParseKeys;
  /** Values for the text's placeholders, in each language. */
  values?: (language: 'fr' | 'en') => Record<string, string | number>;
}

/** A printed text in French, then in English, whatever the page's language. */
export function Bilingual({ text, values }: BilingualProps): ReactNode {
  const { t } = useTranslation();
  return (['fr', 'en'] as const).map((lng) => (
    <span key={lng} lang={lng} className={`in-${lng}`}>
      {t(text, { ...values?.(lng), lng })}{' '}
    </span>
  ));
}
