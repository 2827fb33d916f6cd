import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFinishSetup } from '../../hooks/documents/useFinishSetup';
import type { DocumentDraft } from '../../provider/documents/types';
import { Failure } from '../ui/Boundary';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';

interface Props {
  /** The last step, which hands over the finished draft. */
  children: (save: (draft: DocumentDraft) => void) => ReactNode;
}

/** Saves what the last step hands over. If that fails, the draft is kept for another try. */
export function SaveDraft({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const finish = useFinishSetup();
  const [attempt, setAttempt] = useState<{ draft: DocumentDraft; error?: unknown }>();
  function save(draft: DocumentDraft): void {
    setAttempt({ draft });
    finish(draft).catch((error: unknown) => setAttempt({ draft, error }));
  }
  if (!attempt) return children(save);
  return (
    <Screen title={t('setup.title')} scroll={false}>
      {'error' in attempt ? (
        <Failure error={attempt.error} onRetry={() => save(attempt.draft)} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
