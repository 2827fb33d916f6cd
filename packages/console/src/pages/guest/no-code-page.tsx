import { ScanLine } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPage } from '../../components/ui/CardPage';
import { StateView } from '../../components/ui/StateView';

export function NoCodePage(): ReactNode {
  const { t } = useTranslation();
  return (
    <CardPage title={t('guest.title')}>
      <StateView icon={ScanLine} title={t('guest.noCode')} text={t('guest.noCodeNext')} />
    </CardPage>
  );
}
