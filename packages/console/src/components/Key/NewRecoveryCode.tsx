import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupsOf, readRecoveryCode } from '../../provider/key/recovery-code';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { ErrorNotice, Notice } from '../ui/Notice';
import { RecoveryCodeField } from './RecoveryCodeField';

interface NewRecoveryCodeProps {
  code: string;
  confirmLabel: string;
  /** What is done with the code. It is run only once the code has been retyped. */
  action: { mutate: () => void; isPending: boolean; error: unknown };
}

/** Shows a new recovery code, then hides it and has it retyped. */
export function NewRecoveryCode({ code, confirmLabel, action }: NewRecoveryCodeProps): ReactNode {
  const { t } = useTranslation();
  const [written, setWritten] = useState(false);
  const [typed, setTyped] = useState('');
  const [mistyped, setMistyped] = useState(false);

  if (!written) {
    const groups = groupsOf(code);
    return (
      <div className="stack">
        <div className="recovery-code">
          <output aria-label={t('key.newCode')}>{groups.join(' ')}</output>
          <CopyButton what={t('key.code')} text={groups.join('-')} />
        </div>
        <Notice tone="warning" title={t('key.shownOnce')}>
          {t('key.keepIt')}
        </Notice>
        <Button variant="primary" onClick={() => setWritten(true)}>
          {t('key.written')}
        </Button>
      </div>
    );
  }
  return (
    <form
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        const matches = readRecoveryCode(typed) === code;
        setMistyped(!matches);
        if (matches) action.mutate();
      }}
    >
      <p>{t('key.retype')}</p>
      <RecoveryCodeField
        value={typed}
        error={mistyped && 'recovery_mistyped'}
        autoFocus
        onChange={setTyped}
      />
      <ErrorNotice error={action.error} />
      <Button type="submit" variant="primary" busy={action.isPending}>
        {confirmLabel}
      </Button>
      <Button variant="quiet" onClick={() => setWritten(false)}>
        {t('key.showAgain')}
      </Button>
    </form>
  );
}
