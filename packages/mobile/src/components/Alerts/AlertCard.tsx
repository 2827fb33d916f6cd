import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/language/useFormat';
import { useScreens } from '../../hooks/navigation/routes';
import type { Alert } from '../../provider/alerts/alerts';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/Row';
import { Text } from '../ui/Text';

/** An alert, and while it is unread the way to act on it. */
export function AlertCard({
  alert,
  onRead,
}: {
  alert: Alert;
  onRead: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const isExpiry = alert.cause === 'expiry';
  const openPass = () =>
    screens.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Wallet', initial: false } });
  const openShares = () => screens.navigate('Tabs', { screen: 'SharesTab' });
  return (
    <Card role="group" aria-label={alert.title}>
      <InfoRow
        icon={isExpiry ? CalendarClock : ShieldAlert}
        title={alert.title}
        detail={isExpiry ? format.day(alert.at) : format.dateTime(alert.at)}
        end={!alert.isRead && <Badge label={t('alerts.new')} />}
      />
      {alert.businessName !== null && <Text bold>{alert.businessName}</Text>}
      <Text variant="secondary">{alert.body}</Text>
      {!alert.isRead && (
        <>
          {alert.cause === 'unfamiliar_desk' && (
            <Button kind="secondary" label={t('wallet.replace')} onPress={openPass} />
          )}
          {alert.cause === 'many_sends' && (
            <Button kind="secondary" label={t('home.active')} onPress={openShares} />
          )}
          <Button kind="plain" label={t('alerts.markRead')} onPress={onRead} />
        </>
      )}
    </Card>
  );
}
