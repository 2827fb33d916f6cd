import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { useConfirmOwner } from '../../hooks/account/useConfirmOwner';
import { leaveAccount } from '../../provider/account/leave-account';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';

export function LockScreen({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmOwner = useConfirmOwner();
  const { dismissAll } = useBottomSheetModal();
  // Sheets are drawn above everything, this screen included.
  useEffect(() => dismissAll(), [dismissAll]);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 16 }}>
      <Message icon={Lock} title={t('settings.locked')}>
        <Button
          label={t('settings.unlock')}
          onPress={() => confirmOwner(t('settings.confirm')).then(onUnlocked)}
        />
        <Button kind="plain" label={t('settings.signOut')} onPress={() => leaveAccount(account)} />
      </Message>
    </ScrollView>
  );
}
