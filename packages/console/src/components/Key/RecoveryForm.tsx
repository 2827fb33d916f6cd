import type { Desk } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReloadBusiness } from '../../hooks/session/useDeskQuery';
import { vault } from '../../provider/key/browser-vault';
import { recoverKey } from '../../provider/key/desk-key';
import { Button } from '../ui/Button';
import { RecoveryCodeField } from './RecoveryCodeField';

/** Brings the business's keys into this browser, from the server's backup. */
export function RecoveryForm({ desk }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const recover = useMutation({
    mutationFn: () => recoverKey(vault, desk, typed),
    onSuccess: useReloadBusiness(),
  });
  return (
    <form
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        recover.mutate();
      }}
    >
      <RecoveryCodeField value={typed} error={recover.error} onChange={setTyped} />
      <Button type="submit" variant="primary" icon={KeyRound} busy={recover.isPending}>
        {t('key.unlock')}
      </Button>
    </form>
  );
}
