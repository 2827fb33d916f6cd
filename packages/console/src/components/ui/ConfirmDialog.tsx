import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  action: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something that can't be undone. It stays open, with the reason, if that fails. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, text, confirmLabel, action, onClose } = props;
  const { t } = useTranslation();
  const run = useMutation({ mutationFn: action, onSuccess: onClose });
  return (
    <Dialog title={title} onClose={onClose}>
      <p>{text}</p>
      <ErrorNotice error={run.error} />
      <div className="actions">
        <Button onClick={onClose}>{t('common.cancel')}</Button>
        <Button variant="danger" busy={run.isPending} onClick={() => run.mutate()}>
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}
