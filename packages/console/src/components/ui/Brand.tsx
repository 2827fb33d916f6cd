import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The product's mark, beside its name or beside `children`. */
export function Brand({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <span className="brand-mark">
        <ShieldCheck />
      </span>
      {children ?? t('common.product')}
    </div>
  );
}
