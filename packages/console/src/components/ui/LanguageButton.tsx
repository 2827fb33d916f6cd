import { Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useObserved } from '../../hooks/platform/useObserved';
import { language } from '../../provider/language/language';
import { Button } from './Button';

/** Offers the other language, in its own name. */
export function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const other = useObserved(language) === 'fr' ? 'en' : 'fr';
  return (
    <Button variant="quiet" icon={Languages} lang={other} onClick={() => language.set(other)}>
      {t('common.language', { lng: other })}
    </Button>
  );
}
