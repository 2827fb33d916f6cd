import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/navigation/routes';
import type { Problem } from '../../provider/errors/app-error';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';

/** Why nothing can be sent, and the way forward. */
export function Refusal({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const needsDocument = ['no_document', 'document_expired', 'document_invalid'].includes(problem);
  const showMyQr = () =>
    screens.popTo('Tabs', { screen: 'HomeTab', params: { screen: 'MyQr', initial: false } });
  return (
    <Screen title={t('consent.title')}>
      <Message
        icon={ShieldAlert}
        tone="danger"
        title={t('consent.refused')}
        text={t(`errors.${problem}`)}
      />
      {needsDocument ? (
        <Button label={t('home.register')} onPress={() => screens.navigate('Setup')} />
      ) : (
        <Button label={t('scan.another')} onPress={() => screens.replace('Scan')} />
      )}
      {problem === 'not_verified' && (
        <Button kind="secondary" label={t('home.myQr')} onPress={showMyQr} />
      )}
    </Screen>
  );
}
