import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema, typedText } from '@identity-check/common';

import { EmailField } from '../../components/Settings/EmailField';
import { Failure } from '../../components/ui/Boundary';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { useSlot } from '../../hooks/account/useAccount';
import { useReceipts } from '../../hooks/settings/useReceipts';
import { useTyped } from '../../hooks/settings/useTyped';
import { profileSlot } from '../../provider/profile/profile';

const codeSchema = typedText(20);

/** The profile's address reaches the server only from here. */
export function ReceiptsPage(): ReactElement {
  const { t } = useTranslation();
  const { user, error, reload, start, confirm, stop } = useReceipts();
  const email = useTyped(emailSchema, useSlot(profileSlot).email ?? '');
  const code = useTyped(codeSchema);

  async function sendCode() {
    const address = email.check();
    if (address !== null) await start(address);
  }

  async function confirmCode() {
    const typed = code.check();
    if (typed === null) return;
    await confirm(typed);
    code.clear();
  }

  return (
    <Screen title={t('receipts.title')}>
      <Text tone="muted">{t('receipts.intro')}</Text>
      {!user && (error ? <Failure error={error} onRetry={reload} /> : <Spinner />)}
      {user?.email === null && (
        <>
          <EmailField {...email.field} />
          <Button label={t('receipts.start')} onPress={sendCode} />
        </>
      )}
      {user?.email && !user.emailConfirmed && (
        <>
          <Notice text={t('receipts.codeSent', { email: user.email })} />
          <Field
            label={t('receipts.code')}
            ltr
            inputMode="numeric"
            autoComplete="one-time-code"
            {...code.field}
          />
          <Button label={t('common.continue')} onPress={confirmCode} />
          <Button kind="plain" label={t('common.cancel')} onPress={stop} />
        </>
      )}
      {user?.emailConfirmed && (
        <>
          <Notice tone="success" icon={Check} text={t('receipts.on', { email: user.email })} />
          <Button kind="secondary" label={t('receipts.stop')} onPress={stop} />
        </>
      )}
    </Screen>
  );
}
