import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_TONES, StatusBadge } from '../../components/Shares/StatusBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { InfoRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/account/useAccount';
import { useFormat } from '../../hooks/language/useFormat';
import { useScreens, type SharesRoutes } from '../../hooks/navigation/routes';
import { useShares } from '../../hooks/shares/useShares';
import { isActive, type LocalShare } from '../../provider/send/local-share';

function Standing({ share: { status, problem, revokeQueued } }: { share: LocalShare }) {
  const { t } = useTranslation();
  if (revokeQueued) return <Notice tone="warning" text={t('shares.revoking')} />;
  const text =
    status === 'not_sent' ? t(`errors.${problem ?? 'unexpected'}`) : t(`shares.about.${status}`);
  return <Notice tone={STATUS_TONES[status]} text={text} />;
}

export function ShareDetailPage({
  route,
}: {
  route: { params: SharesRoutes['ShareDetail'] };
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const { queue } = useAccount();
  const [asking, setAsking] = useState(false);
  const share = useShares().find(({ id }) => id === route.params.id);
  if (!share) {
    return (
      <Screen title={t('tabs.shares')}>
        <Notice text={t('shares.about.expired')} />
      </Screen>
    );
  }
  const footer = isActive(share) ? (
    <Button kind="danger" label={t('shares.revoke')} onPress={() => setAsking(true)} />
  ) : (
    share.status === 'not_sent' && (
      <Button label={t('scan.another')} onPress={() => screens.navigate('Scan')} />
    )
  );
  return (
    <Screen title={share.businessName} footer={footer}>
      <View testID="share-status" aria-live="polite" style={{ alignItems: 'flex-start' }}>
        <StatusBadge status={share.status} />
      </View>
      <Standing share={share} />
      {share.code !== null && isActive(share) && (
        <Card>
          <Text variant="secondary" tone="muted" centered>
            {t('shares.code')}
          </Text>
          <Text testID="matching-code" variant="display" tone="accent" centered>
            {share.code}
          </Text>
        </Card>
      )}
      <Group>
        <InfoRow
          label={t('shares.fields')}
          title={format.list(share.fieldsSent.map((field) => t(`fields.${field}`)))}
        />
        {share.level && <InfoRow label={t('fields.level')} title={t(`levels.${share.level}`)} />}
        <InfoRow label={t('shares.sentAt')} title={format.dateTime(share.sentAt)} />
        <InfoRow label={t('shares.deleteAt')} title={format.dateTime(share.deleteAt)} />
      </Group>
      {asking && (
        <ConfirmSheet
          title={t('shares.revokeTitle')}
          text={t('shares.revokeText')}
          confirmLabel={t('shares.revokeNow')}
          onConfirm={() => queue.revoke(share.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
