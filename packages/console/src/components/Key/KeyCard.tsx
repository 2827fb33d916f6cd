import { useMutation } from '@tanstack/react-query';
import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../hooks/platform/useToast';
import { useDesk, useStanding } from '../../hooks/session/useDesk';
import { useReloadBusiness } from '../../hooks/session/useDeskQuery';
import { vault } from '../../provider/key/browser-vault';
import { replaceKey } from '../../provider/key/desk-key';
import { newRecoveryCode } from '../../provider/key/recovery-code';
import { deskApi } from '../../provider/session/session';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { NewRecoveryCode } from './NewRecoveryCode';

function ReplaceKey({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { business } = useDesk();
  const reload = useReloadBusiness();
  const [code] = useState(newRecoveryCode);
  const replace = useMutation({
    mutationFn: () => replaceKey(vault, deskApi, business.id, code),
    async onSuccess() {
      await reload();
      onClose();
      showToast(t('key.replaced'));
    },
    onError: () => void reload(),
  });
  return (
    <Dialog title={t('key.replace')} onClose={onClose}>
      <p className="muted">{t('key.replaceEffects')}</p>
      <NewRecoveryCode code={code} confirmLabel={t('key.replace')} action={replace} />
    </Dialog>
  );
}

export function KeyCard(): ReactNode {
  const { t } = useTranslation();
  const { member } = useDesk();
  const standing = useStanding();
  const [replacing, setReplacing] = useState(false);
  const isOwner = member.role === 'owner';
  return (
    <section className="card stack">
      <div className="spread">
        <h2>{t('key.title')}</h2>
        {isOwner && standing !== 'key_differs' && (
          <Button icon={KeyRound} onClick={() => setReplacing(true)}>
            {t('key.replace')}
          </Button>
        )}
      </div>
      <p className="muted">
        {t('key.about')} {isOwner && t('key.whenToReplace')}
      </p>
      {replacing && <ReplaceKey onClose={() => setReplacing(false)} />}
    </section>
  );
}
