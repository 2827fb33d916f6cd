import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '../../components/Alerts/AlertCard';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { useAlerts } from '../../hooks/alerts/useAlerts';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { problemOf } from '../../provider/errors/app-error';

export function AlertsPage(): ReactElement {
  const { t } = useTranslation();
  const { current, isLoading, error, reload, markRead } = useAlerts();
  const { permission, request } = useNotificationPermission();
  return (
    <Screen title={t('alerts.title')}>
      {permission === 'denied' && <Notice text={t('alerts.denied')} />}
      {permission === 'undecided' && (
        <Button kind="secondary" icon={Bell} label={t('alerts.allow')} onPress={request} />
      )}
      {error && (
        <>
          <Notice tone="danger" text={t(`errors.${problemOf(error)}`)} />
          <Button kind="secondary" label={t('common.retry')} onPress={reload} />
        </>
      )}
      {current.map((alert) => (
        <AlertCard key={alert.id} alert={alert} onRead={() => markRead(alert)} />
      ))}
      {isLoading && <Spinner />}
      {!isLoading && !error && current.length === 0 && (
        <Message icon={ShieldCheck} text={t('alerts.empty')} />
      )}
    </Screen>
  );
}
