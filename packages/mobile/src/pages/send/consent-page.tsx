import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentForm } from '../../components/Consent/ConsentForm';
import { Refusal } from '../../components/Consent/Refusal';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { useDeclineOnLeaving } from '../../hooks/asks/useDeclineOnLeaving';
import { useDocuments } from '../../hooks/documents/useDocuments';
import type { RootRoutes } from '../../hooks/navigation/routes';
import { useReceptionRequest } from '../../hooks/send/useReceptionRequest';
import { today } from '../../provider/clock/clock';
import { documentProblem } from '../../provider/documents/documents';
import type { ConsentRequest } from '../../provider/send/consent';

function WithDocument({ request }: { request: ConsentRequest }) {
  const { primary } = useDocuments();
  const problem = documentProblem(primary, today());
  if (problem || !primary) return <Refusal problem={problem ?? 'no_document'} />;
  return <ConsentForm request={request} document={primary} />;
}

function FromAsk({ ask }: { ask: ConsentRequest }) {
  useDeclineOnLeaving(ask.requestId);
  return <WithDocument request={ask} />;
}

function FromLink({ link }: { link: string }) {
  const { t } = useTranslation();
  const outcome = useReceptionRequest(link);
  if (typeof outcome === 'string') return <Refusal problem={outcome} />;
  if (outcome) return <WithDocument request={outcome} />;
  return (
    <Screen title={t('consent.title')}>
      <Spinner label={t('consent.checking')} />
    </Screen>
  );
}

/** The one Consent screen, for a reception's code, My QR and the wallet pass. */
export const ConsentPage = ({
  route: { params },
}: {
  route: { params: RootRoutes['Consent'] };
}): ReactElement =>
  'link' in params ? (
    <FromLink key={params.link} link={params.link} />
  ) : (
    <FromAsk key={params.ask.requestId} ask={params.ask} />
  );
