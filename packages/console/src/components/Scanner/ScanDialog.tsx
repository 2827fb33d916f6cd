import { isFinal } from '@identity-check/common';
import { ScanLine } from 'lucide-react';
import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeskAsk } from '../../hooks/ask/useDeskAsk';
import { useTerms } from '../../hooks/request/useTerms';
import { useDesk } from '../../hooks/session/useDesk';
import type { ScannedCode } from '../../provider/scanner/scanned-code';
import { AskProgress } from '../Ask/AskProgress';
import { TermsSummary } from '../Request/TermsSummary';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Scanner } from './Scanner';

interface ScanDialogProps {
  /** Null until something has been scanned. */
  code: ScannedCode | null;
  onCode: (code: ScannedCode | null) => void;
  /** The guest's record is in the inbox. */
  onAnswer: (shareId: string) => void;
  onClose: () => void;
}

function PendingAsk({ code, onAnswer }: { code: ScannedCode; onAnswer: (id: string) => void }) {
  const { inbox } = useDesk();
  const { data, error, failureReason } = useDeskAsk(code);
  const share = data?.share;
  const arrivedId = useSyncExternalStore(
    inbox.subscribe,
    () => inbox.get().entries.find((entry) => entry.id === share?.id)?.id,
  );
  const report = useEffectEvent(onAnswer);
  useEffect(() => {
    if (arrivedId) report(arrivedId);
  }, [arrivedId]);
  return (
    <AskProgress
      state={data}
      gone={isFinal(share?.status ?? '')}
      error={error}
      failure={failureReason}
    />
  );
}

/** Scans a My QR code or a wallet pass, asks its holder, and waits for the answer. */
export function ScanDialog({ code, onCode, onAnswer, onClose }: ScanDialogProps): ReactNode {
  const { t } = useTranslation();
  const [terms] = useTerms();
  return (
    <Dialog title={t(code ? 'scan.request' : 'scan.title')} onClose={onClose}>
      {code ? <PendingAsk code={code} onAnswer={onAnswer} /> : <Scanner onCode={onCode} />}
      <TermsSummary terms={terms} />
      {code && (
        <Button icon={ScanLine} onClick={() => onCode(null)}>
          {t('scan.again')}
        </Button>
      )}
    </Dialog>
  );
}
