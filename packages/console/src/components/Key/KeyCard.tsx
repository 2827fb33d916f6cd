import { isTransient } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { KeyRound } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDesk, useStanding } from '../../hooks/session/useDesk';
import { useReloadBusiness } from '../../hooks/session/useDeskQuery';
import { vault } from '../../provider/key/browser-vault';
import { replaceKey } from '../../provider/key/desk-key';
import { newRecoveryCode } from '../../provider/key/recovery-code';
import { deskApi } from '../../provider/session/session';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { StateView } from '../ui/StateView';
import { NewRecoveryCode } from './NewRecoveryCode';

function ReplaceKey({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { business, key } = useDesk();
  const reload = useReloadBusiness();
  const [code] = useState(newRecoveryCode);
  const [keyBefore] = useState(key.publicKey);
  const replace = useMutation({
    mutationFn: () => replaceKey(vault, deskApi, business.id, code),
    onSuccess: reload,
    onError: () => void reload(),
  });
  // The directory decides, not the reply, which can be lost after the key has changed.
  const replaced = !replace.isIdle && key.publicKey !== keyBefore;
  return (
    <Dialog title={t('key.replace')} onClose={onClose}>
      {replaced ? (
        <StateView
          icon={KeyRound}
          tone="success"
          title={t('key.replaced')}
          text={t('key.replacedNext')}
        />
      ) : (
        <>
          <p className="muted">{t('key.replaceEffects')}</p>
          {isTransient(replace.error) && <Notice tone="warning">{t('key.unconfirmed')}</Notice>}
          <NewRecoveryCode code={code} confirmLabel={t('key.replace')} action={replace} />
        </>
      )}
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
