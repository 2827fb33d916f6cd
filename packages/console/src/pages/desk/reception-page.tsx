import { MousePointerClick } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { StandingCard } from '../../components/Business/StandingCard';
import { InboxPanel } from '../../components/Inbox/InboxPanel';
import { RecordPanel } from '../../components/Inbox/RecordPanel';
import { DeskPoliceForm } from '../../components/Police/DeskPoliceForm';
import { RequestPanel } from '../../components/Request/RequestPanel';
import { ScanDialog } from '../../components/Scanner/ScanDialog';
import { StateView } from '../../components/ui/StateView';
import { useHandheldScanner } from '../../hooks/ask/useHandheldScanner';
import { useHandedOverCode } from '../../hooks/ask/useHandedOverCode';
import { useObserved } from '../../hooks/platform/useObserved';
import { showToast } from '../../hooks/platform/useToast';
import { useDesk, useStanding } from '../../hooks/session/useDesk';
import type { ScannedCode } from '../../provider/scanner/scanned-code';

/** A whole check-in on one screen: the code to scan, the inbox, and the open record. */
export function ReceptionPage(): ReactNode {
  const { t } = useTranslation();
  const standing = useStanding();
  const state = useObserved(useDesk().inbox);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [scan, setScan] = useState<{ code: ScannedCode | null; key?: string } | null>(null);
  const opener = useRef<Element>(null);

  const askHolderOf = (code: ScannedCode | null) => {
    // A handheld scanner types into whatever has the focus.
    setQuery('');
    if (standing !== 'open') return showToast(t(`standing.${standing}.title`), 'danger');
    // A My QR code works once, so a second scan of it changes nothing. A pass asks again.
    setScan({ code, key: code?.via === 'pass' ? crypto.randomUUID() : code?.secret });
  };
  useHandheldScanner(askHolderOf);
  useHandedOverCode(askHolderOf);

  const open = (id: string) => {
    opener.current = document.activeElement;
    setScan(null);
    setSelectedId(id);
  };
  const close = () => {
    flushSync(() => setSelectedId(null));
    if (opener.current instanceof HTMLElement) opener.current.focus();
  };

  return (
    <div className="reception" data-record-open={selectedId !== null}>
      <h1 className="visually-hidden">{t('tabs.reception')}</h1>
      {standing === 'open' ? (
        <RequestPanel onScan={() => askHolderOf(null)} />
      ) : (
        <StandingCard standing={standing} />
      )}
      <InboxPanel
        state={state}
        query={query}
        onQuery={setQuery}
        selectedId={selectedId}
        onOpen={open}
      />
      {selectedId ? (
        <RecordPanel
          key={selectedId}
          entry={state.entries.find(({ id }) => id === selectedId)}
          onClose={close}
        />
      ) : (
        <div className="no-record">
          <StateView
            icon={MousePointerClick}
            title={t('inbox.noRecord')}
            text={t('inbox.noRecordNext')}
          >
            <DeskPoliceForm variant="quiet" />
          </StateView>
        </div>
      )}
      {scan && standing === 'open' && (
        <ScanDialog
          key={scan.key}
          code={scan.code}
          onCode={askHolderOf}
          onAnswer={open}
          onClose={() => setScan(null)}
        />
      )}
    </div>
  );
}
