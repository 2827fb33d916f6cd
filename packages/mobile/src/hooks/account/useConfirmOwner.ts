import { useTranslation } from 'react-i18next';

import { presence } from '../../provider/presence/presence';
import { useAccount } from './useAccount';

/** Asks for biometrics or the passcode under a title. Rejects with `cancelled` or `no_lock`. */
export function useConfirmOwner(): (title: string) => Promise<void> {
  const { t } = useTranslation();
  const { session } = useAccount();
  return (title) => presence.confirm({ title, cancel: t('common.cancel') }, session.passkey);
}
