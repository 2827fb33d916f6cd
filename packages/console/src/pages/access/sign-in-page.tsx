import { useMutation } from '@tanstack/react-query';
import { Fingerprint, LockKeyhole, Printer, QrCode } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { standIns } from '../../components/StandIns/stand-ins';
import { Button } from '../../components/ui/Button';
import { CardPage } from '../../components/ui/CardPage';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { signIn } from '../../provider/session/sign-in';

const POINTS = [
  ['scan', QrCode],
  ['private', LockKeyhole],
  ['police', Printer],
] as const;

/** `ended` says that it was the server that signed this desk out. */
export function SignInPage({ ended }: { ended: boolean }): ReactNode {
  const { t } = useTranslation();
  const attempt = useMutation({ mutationFn: signIn });
  return (
    <CardPage title={t('access.title')} intro={t('access.intro')}>
      <ul className="points group">
        {POINTS.map(([point, Icon]) => (
          <li key={point}>
            <Icon />
            {t(`access.points.${point}`)}
          </li>
        ))}
      </ul>
      {ended && <Notice tone="warning">{t('access.ended')}</Notice>}
      <ErrorNotice error={attempt.error} />
      <div className="stack tight">
        <Button
          variant="primary"
          icon={Fingerprint}
          busy={attempt.isPending}
          onClick={() => attempt.mutate()}
        >
          {t('access.signIn')}
        </Button>
        <a className="button secondary" href="#/enrol">
          {t('access.enrol')}
        </a>
        {standIns.SignIn && <standIns.SignIn />}
      </div>
    </CardPage>
  );
}
