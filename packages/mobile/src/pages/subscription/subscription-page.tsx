import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Files from 'lucide-react-native/icons/files';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SandboxSheet } from '../../components/Subscription/SandboxSheet';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { InfoRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/language/useFormat';
import { useEntitlement } from '../../hooks/subscription/useEntitlement';
import { usePlanLabel } from '../../hooks/subscription/usePlanLabel';
import { useSubscription } from '../../hooks/subscription/useSubscription';

/** The paywall, and the plan's management once it runs. */
export function SubscriptionPage(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const planLabel = usePlanLabel();
  const entitlement = useEntitlement();
  const { plans, failure, prompt, purchase, restore, manage } = useSubscription();
  return (
    <Screen title={t('plus.title')}>
      {entitlement?.active && (
        <Notice
          tone="success"
          icon={Check}
          text={t('plus.active', { date: format.day(entitlement.expiresAt) })}
        />
      )}
      {entitlement?.active === false && <Notice text={t('plus.lapsed')} />}
      <Group>
        <InfoRow icon={Stamp} title={t('plus.copies')} />
        <InfoRow icon={Bell} title={t('plus.alerts')} />
        <InfoRow icon={Files} title={t('plus.documents')} />
      </Group>
      {failure && <Notice tone="danger" text={t(`plus.failures.${failure}`)} />}
      {entitlement?.active ? (
        <Button kind="secondary" label={t('plus.manage')} onPress={manage} />
      ) : (
        <>
          {plans.map((plan) => (
            <Button key={plan.productId} label={planLabel(plan)} onPress={() => purchase(plan)} />
          ))}
          <Button kind="plain" label={t('plus.restore')} onPress={restore} />
        </>
      )}
      <Text variant="caption" tone="muted" centered>
        {t('plus.sandbox')}
      </Text>
      {prompt && <SandboxSheet {...prompt} />}
    </Screen>
  );
}
