import type { Desk } from '@identity-check/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryForm } from '../../components/Key/RecoveryForm';
import { Button } from '../../components/ui/Button';
import { CardPage } from '../../components/ui/CardPage';
import { ErrorNotice } from '../../components/ui/Notice';
import { useReloadBusiness } from '../../hooks/session/useDeskQuery';
import { signOut } from '../../provider/session/sign-in';

/** For a signed-in browser that has no key, or that failed to read it. */
export function UnlockPage({ desk, keyError }: { desk: Desk; keyError: unknown }): ReactNode {
  const { t } = useTranslation();
  const reload = useReloadBusiness();
  return (
    <CardPage
      title={t('key.unlockTitle')}
      intro={t('key.unlockIntro', { name: desk.business.name })}
    >
      <ErrorNotice error={keyError} />
      {Boolean(keyError) && <Button onClick={reload}>{t('common.retry')}</Button>}
      <RecoveryForm desk={desk} />
      <p className="muted">{t('key.lost')}</p>
      <Button variant="quiet" onClick={signOut}>
        {t('access.signOut')}
      </Button>
    </CardPage>
  );
}
