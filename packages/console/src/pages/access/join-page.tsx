import { useMutation } from '@tanstack/react-query';
import { Fingerprint } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { CardPage } from '../../components/ui/CardPage';
import { ErrorNotice } from '../../components/ui/Notice';
import { replaceHash } from '../../hooks/platform/useHash';
import { readInvitationLink } from '../../provider/session/invitation-link';
import { joinTeam } from '../../provider/session/sign-in';

/** Opening an invitation spends nothing: only the button does. */
export function JoinPage({ link }: { link: string }): ReactNode {
  const { t } = useTranslation();
  const invitation = readInvitationLink(link);
  const join = useMutation({ mutationFn: joinTeam, onSuccess: () => replaceHash('#/') });
  return (
    <CardPage title={t('access.joinTitle')} intro={t('access.joinIntro')}>
      <ErrorNotice error={invitation ? join.error : 'invitation_invalid'} />
      {invitation && (
        <Button
          variant="primary"
          icon={Fingerprint}
          busy={join.isPending}
          onClick={() => join.mutate(invitation)}
        >
          {t('access.createPasskey')}
        </Button>
      )}
      <a className="button quiet" href="#/">
        {t('access.toSignIn')}
      </a>
    </CardPage>
  );
}
