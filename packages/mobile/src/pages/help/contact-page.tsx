import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { contactFormSchema, routes } from '@identity-check/common';

import { EmailField } from '../../components/Settings/EmailField';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Field } from '../../components/ui/Field';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { useAccount, useSlot } from '../../hooks/account/useAccount';
import { useScreens } from '../../hooks/navigation/routes';
import { useTyped } from '../../hooks/settings/useTyped';
import { profileSlot } from '../../provider/profile/profile';

export function ContactPage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const { api } = useAccount();
  const email = useTyped(contactFormSchema.shape.email, useSlot(profileSlot).email ?? '');
  const message = useTyped(contactFormSchema.shape.message);
  const [isSent, setSent] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(!isSent && message.field.value.trim() !== '', ({ data }) =>
    setLeaving(data.action),
  );

  async function send() {
    const [address, text] = [email.check(), message.check()];
    if (address === null || text === null) return;
    await api(routes.contact, { body: { email: address, message: text } });
    setSent(true);
  }

  if (isSent) {
    return (
      <Screen title={t('help.contact')}>
        <Message icon={MailCheck} tone="success" text={t('help.sent')}>
          <Button label={t('common.done')} onPress={() => screens.goBack()} />
        </Message>
      </Screen>
    );
  }
  return (
    <Screen title={t('help.contact')} footer={<Button label={t('help.send')} onPress={send} />}>
      <EmailField {...email.field} />
      <Field label={t('help.message')} hint={t('help.privacy')} multiline {...message.field} />
      {leaving && (
        <ConfirmSheet
          title={t('forms.discardTitle')}
          text={t('forms.discardText')}
          confirmLabel={t('forms.discard')}
          onConfirm={() => screens.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
