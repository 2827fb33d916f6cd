import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareList } from '../../components/Shares/ShareList';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { useShares } from '../../hooks/shares/useShares';

export function SharesPage(): ReactElement {
  const { t } = useTranslation();
  const empty = <Message icon={Send} title={t('shares.emptyTitle')} text={t('shares.empty')} />;
  return (
    <Screen title={t('tabs.shares')} scroll={false}>
      <ShareList shares={useShares()} empty={empty} />
    </Screen>
  );
}
