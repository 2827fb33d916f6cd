import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { writeMyQrLink } from '@identity-check/common';

import { TravellerCode } from '../../components/Scan/TravellerCode';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { useMyQr } from '../../hooks/asks/useMyQr';
import { useFormat } from '../../hooks/language/useFormat';
import { useOnline } from '../../hooks/platform/useOnline';
import { serverOrigin } from '../../provider/api/server-origin';

export function MyQrPage(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const { code, hasTokens, next, restock } = useMyQr();
  return (
    <Screen title={t('home.myQr')}>
      {code && (
        <>
          <TravellerCode text={writeMyQrLink(serverOrigin, code)} label={t('myQr.code')} />
          <Text bold centered>
            {t('myQr.renews', { time: format.time(code.expiresAt) })}
          </Text>
          <Text tone="muted" centered>
            {t('myQr.hint')}
          </Text>
          {!isOnline && <Notice tone="warning" text={t('myQr.offline')} />}
          {hasTokens && <Button kind="secondary" label={t('myQr.next')} onPress={next} />}
        </>
      )}
      {!code && hasTokens && <Spinner />}
      {!code && !hasTokens && (
        <Message icon={QrCode} tone="warning" text={t('myQr.empty')}>
          <Button label={t('common.retry')} onPress={restock} />
        </Message>
      )}
    </Screen>
  );
}
