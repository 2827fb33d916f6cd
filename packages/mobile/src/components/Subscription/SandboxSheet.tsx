import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanLabel } from '../../hooks/subscription/usePlanLabel';
import type { SandboxPrompt } from '../../hooks/subscription/useSubscription';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** The sandbox store's own sheet, where a real store would show its own. */
export function SandboxSheet({ question, answer }: SandboxPrompt): ReactElement {
  const { t } = useTranslation();
  const planLabel = usePlanLabel();
  const isPurchase = question.about === 'purchase';
  return (
    <Sheet
      title={isPurchase ? planLabel(question.plan) : t('plus.manage')}
      onClose={() => answer('cancelled')}
    >
      <Text tone="muted">{t('plus.sandbox')}</Text>
      {isPurchase ? (
        <>
          <Button label={t('plus.confirm')} onPress={() => answer('confirmed')} />
          <Button kind="secondary" label={t('plus.decline')} onPress={() => answer('declined')} />
        </>
      ) : (
        <Button kind="danger" label={t('plus.end')} onPress={() => answer('confirmed')} />
      )}
      <Button kind="plain" label={t('common.cancel')} onPress={() => answer('cancelled')} />
    </Sheet>
  );
}
