import BellRing from 'lucide-react-native/icons/bell-ring';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlerts } from '../../hooks/alerts/useAlerts';
import { useFormat } from '../../hooks/language/useFormat';
import { useScreens } from '../../hooks/navigation/routes';
import { useEntitlement } from '../../hooks/subscription/useEntitlement';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';

/** Home's banner: unread alerts if there are any, and otherwise the tier. */
export function TierBanner(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const entitlement = useEntitlement();
  const unread = useAlerts().current.filter((alert) => !alert.isRead);
  const openAlerts = () =>
    screens.navigate('Tabs', {
      screen: 'SettingsTab',
      params: { screen: 'Alerts', initial: false },
    });
  return (
    <Group>
      {unread.length > 0 ? (
        <Row
          icon={BellRing}
          title={t('alerts.unread', { number: unread.length })}
          detail={unread[0]?.title}
          onPress={openAlerts}
        />
      ) : (
        <Row
          icon={Sparkles}
          title={t('plus.title')}
          detail={
            entitlement?.active
              ? t('plus.active', { date: format.day(entitlement.expiresAt) })
              : t('plus.pitch')
          }
          onPress={() => screens.navigate('Subscription')}
        />
      )}
    </Group>
  );
}
