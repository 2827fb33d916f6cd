import EyeOff from 'lucide-react-native/icons/eye-off';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAtOf, toInstant } from '@identity-check/common';

import { useFormat } from '../../hooks/language/useFormat';
import { useScreens } from '../../hooks/navigation/routes';
import { useNow } from '../../hooks/platform/useNow';
import { useConsent } from '../../hooks/send/useConsent';
import type { IdentityDocument } from '../../provider/documents/types';
import type { ConsentRequest } from '../../provider/send/consent';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FieldChoices } from './FieldChoices';
import { Recipient } from './Recipient';

export function ConsentForm({
  request,
  document,
}: {
  request: ConsentRequest;
  document: IdentityDocument;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const consent = useConsent(request, document);
  const deleteAt = deleteAtOf(toInstant(useNow(30_000)), request.retentionDays);
  const send = async () => {
    const id = await consent.send();
    const home = { index: 1, routes: [{ name: 'Home' }, { name: 'ShareDetail', params: { id } }] };
    screens.reset({
      routes: [{ name: 'Tabs', state: { routes: [{ name: 'HomeTab', state: home }] } }],
    });
  };
  const footer = (
    <>
      <Text variant="secondary" bold centered>
        {t('consent.deletion', { date: format.day(deleteAt) })}
      </Text>
      <Button icon={Fingerprint} label={t('consent.send')} onPress={send} />
    </>
  );
  return (
    <Screen title={t('consent.title')} footer={footer}>
      <Recipient request={request} />
      <FieldChoices fields={request.fields} consent={consent} />
      <Notice
        tone="success"
        icon={EyeOff}
        title={t('consent.neverTitle')}
        text={t('consent.never')}
      />
      <Notice icon={Timer} text={t('consent.retention', { count: request.retentionDays })} />
      <Button kind="plain" label={t('consent.decline')} onPress={screens.goBack} />
    </Screen>
  );
}
