import { Maximize, ScanLine, SlidersHorizontal } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenLink } from '../../hooks/request/useScreenLink';
import { useTerms } from '../../hooks/request/useTerms';
import { standIns } from '../StandIns/stand-ins';
import { Button, IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FullScreenCode } from './FullScreenCode';
import { ScreenCode } from './ScreenCode';
import { TermsForm } from './TermsForm';
import { TermsSummary } from './TermsSummary';

/** The two ways to ask: show the desk's code, or scan the guest's. */
export function RequestPanel({ onScan }: { onScan: () => void }): ReactNode {
  const { t } = useTranslation();
  const [terms, setTerms] = useTerms();
  const code = useScreenLink(terms);
  const [open, setOpen] = useState<'terms' | 'full' | null>(null);
  const close = () => setOpen(null);
  return (
    <section className="card request" aria-label={t('request.title')}>
      <div className="request-code stack tight">
        <h2>{t('request.title')}</h2>
        <ScreenCode {...code} />
        <p className="caption">{t('request.renews')}</p>
        {code.link && standIns.ShownCode && <standIns.ShownCode text={code.link} />}
      </div>
      <div className="actions">
        <Button variant="primary" icon={Maximize} onClick={() => setOpen('full')}>
          {t('request.fullScreen')}
        </Button>
        <Button icon={ScanLine} onClick={onScan}>
          {t('scan.title')}
        </Button>
      </div>
      <div className="request-terms">
        <TermsSummary terms={terms} />
        <IconButton
          icon={SlidersHorizontal}
          label={t('request.change')}
          onClick={() => setOpen('terms')}
        />
      </div>
      {open === 'full' && <FullScreenCode {...code} onClose={close} />}
      {open === 'terms' && (
        <Dialog title={t('request.change')} onClose={close}>
          <TermsForm
            initial={terms}
            onSubmit={(chosen) => {
              setTerms(chosen);
              close();
            }}
          >
            <Button type="submit" variant="primary">
              {t('common.save')}
            </Button>
          </TermsForm>
        </Dialog>
      )}
    </section>
  );
}
