import { backoffMs, isTransient } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { Check, Undo2, X } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../hooks/platform/useToast';
import { useDesk } from '../../hooks/session/useDesk';
import type { InboxEntry } from '../../provider/inbox/entries';
import { DeskPoliceForm } from '../Police/DeskPoliceForm';
import { RecordGone, RecordView } from '../Record/RecordView';
import { Button, IconButton } from '../ui/Button';

function OpenRecord({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation();
  const { inbox } = useDesk();
  const { id, record, read, handled } = entry;
  const { mutate: markRead } = useMutation({
    mutationFn: () => inbox.markRead(id),
    retry: (_, error) => isTransient(error),
    retryDelay: backoffMs,
  });
  const unread = record !== null && !read;
  useEffect(() => {
    if (unread) markRead();
  }, [unread, markRead]);
  return (
    <RecordView share={entry}>
      <Button
        variant={handled ? 'secondary' : 'primary'}
        icon={handled ? Undo2 : Check}
        onClick={() => inbox.setHandled(id, !handled).catch(showError)}
      >
        {t(handled ? 'inbox.markNotHandled' : 'inbox.markHandled')}
      </Button>
      {record && <DeskPoliceForm record={record} />}
    </RecordView>
  );
}

/** The record that staff opened. `entry` is undefined once it is revoked or has expired. */
export function RecordPanel({
  entry,
  onClose,
}: {
  entry: InboxEntry | undefined;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <section
      className="card record-panel"
      aria-label={t('inbox.record')}
      onKeyDown={(event) => event.key === 'Escape' && onClose()}
    >
      <IconButton icon={X} label={t('inbox.closeRecord')} onClick={onClose} />
      {entry ? <OpenRecord entry={entry} /> : <RecordGone />}
    </section>
  );
}
