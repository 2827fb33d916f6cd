import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AskProgress } from '../../components/Ask/AskProgress';
import { PoliceFormButton } from '../../components/Police/PoliceFormButton';
import { RecordView } from '../../components/Record/RecordView';
import { CardPage } from '../../components/ui/CardPage';
import { Notice } from '../../components/ui/Notice';
import { useGuestAsk } from '../../hooks/ask/useGuestAsk';
import { loadGuestAsk, type GuestAsk } from '../../provider/ask/guest-ask';
import { NoCodePage } from './no-code-page';

function Answer({ ask }: { ask: GuestAsk }) {
  const { t } = useTranslation();
  const { share, ...progress } = useGuestAsk(ask);
  const { name } = ask.terms;
  return (
    <CardPage
      title={name}
      intro={progress.gone || progress.error ? undefined : t('guest.keepOpen')}
    >
      {share && Boolean(progress.failure) && (
        <Notice tone="danger">{t('guest.connectionLost')}</Notice>
      )}
      {share ? (
        <>
          <RecordView share={share}>
            {share.record && (
              <PoliceFormButton variant="primary" host={{ name }} record={share.record} />
            )}
          </RecordView>
          <a className="button quiet" href="/console/#/enrol" target="_blank">
            {t('guest.enrol')}
          </a>
        </>
      ) : (
        <AskProgress {...progress} />
      )}
    </CardPage>
  );
}

/** The wait for the traveller, then their record. Only the tab that asked has the key. */
export function AnswerPage({ askId }: { askId: string }): ReactNode {
  const [ask] = useState(() => loadGuestAsk(askId));
  return ask ? <Answer ask={ask} /> : <NoCodePage />;
}
