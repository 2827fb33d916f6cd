import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Terms } from '../../provider/request/terms';
import { Badge } from '../ui/Badge';

export function TermsSummary({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="stack tight">
      <p className="caption">{t('request.asked')}</p>
      <p className="chips">
        {(['name', ...terms.fields] as const).map((field) => (
          <Badge key={field} tone="info">
            {t(`fields.${field}`)}
          </Badge>
        ))}
      </p>
      <p className="caption">{t('request.kept', { count: terms.retentionDays })}</p>
    </div>
  );
}
