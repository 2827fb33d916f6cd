import type { ReactNode } from 'react';

import { Fetched } from '../components/ui/Fetched';
import { useHash } from '../hooks/platform/useHash';
import { useObserved } from '../hooks/platform/useObserved';
import { useDeskQuery } from '../hooks/session/useDeskQuery';
import { EnrolPage } from '../pages/access/enrol-page';
import { JoinPage } from '../pages/access/join-page';
import { SignInPage } from '../pages/access/sign-in-page';
import { UnlockPage } from '../pages/access/unlock-page';
import { INVITATION_HASH } from '../provider/session/invitation-link';
import { session } from '../provider/session/session';
import { DeskTabs } from './DeskTabs';

function SignedIn({ token }: { token: string }) {
  return (
    <Fetched query={useDeskQuery(token)}>
      {({ desk, key, keyError }) =>
        key ? (
          <DeskTabs token={token} desk={desk} deskKey={key} />
        ) : (
          <UnlockPage desk={desk} keyError={keyError} />
        )
      }
    </Fetched>
  );
}

/** Chooses the page from the session and the address. Signing out drops every opened record. */
export function ConsolePages(): ReactNode {
  const hash = useHash();
  const current = useObserved(session);
  if (hash.startsWith(INVITATION_HASH)) return <JoinPage key={hash} link={hash} />;
  if (current.state === 'in') return <SignedIn key={current.token} token={current.token} />;
  return hash === '#/enrol' ? <EnrolPage /> : <SignInPage ended={current.state === 'ended'} />;
}
