import { ShieldX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClaimFacts } from '../../components/Proof/ClaimFacts';
import { CardPage } from '../../components/ui/CardPage';
import { Notice } from '../../components/ui/Notice';
import { Loading, StateView } from '../../components/ui/StateView';
import { useFormats } from '../../hooks/language/useFormats';
import { useProofVerdict } from '../../hooks/proof/useProofVerdict';

/** Checks a proof in the visitor's own browser, and says how far it can be trusted. */
export function ProofPage(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const verdict = useProofVerdict();
  return (
    <CardPage title={t('proof.title')} intro={t('proof.intro')}>
      {!verdict && <Loading />}
      {verdict?.valid === false && (
        <StateView
          icon={ShieldX}
          tone="danger"
          title={t('proof.refused')}
          text={t(`proof.reasons.${verdict.reason}`)}
        />
      )}
      {verdict?.valid && (
        <>
          <Notice tone="success" title={t('proof.valid')}>
            {t('proof.proves', {
              from: formats.time(verdict.proof.issuedAt),
              until: formats.time(verdict.proof.expiresAt),
            })}
          </Notice>
          <section className="stack tight">
            <h2>{t('proof.declared')}</h2>
            <ClaimFacts claims={verdict.proof.claims} />
          </section>
          <Notice tone="warning" title={t('proof.limitsTitle')}>
            {t('proof.limits')}
          </Notice>
        </>
      )}
    </CardPage>
  );
}
