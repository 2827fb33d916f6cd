import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/account/useAccount';
import { useConfirmOwner } from '../../hooks/account/useConfirmOwner';
import { useScreens } from '../../hooks/navigation/routes';
import type { SettingsRoutes } from '../../hooks/settings/routes';
import { deleteAccount, leaveAccount } from '../../provider/account/leave-account';
import { exportData } from '../../provider/export/export-data';
import { showToast } from '../../provider/feedback/toast';
import { shareSheet } from '../../provider/share-sheet/share-sheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';

/** Receipts, export, signing out and deletion. Export and deletion ask for the owner first. */
export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens<SettingsRoutes>();
  const account = useAccount();
  const confirmOwner = useConfirmOwner();
  const [isDeleting, setDeleting] = useState(false);

  async function exportAll() {
    await confirmOwner(t('settings.export'));
    await shareSheet.shareFile(await exportData(account));
  }

  async function deleteAll() {
    await confirmOwner(t('settings.delete'));
    await deleteAccount(account);
    showToast(t('settings.deleted'));
  }

  return (
    <Group title={t('settings.account')}>
      <Row icon={Mail} title={t('receipts.title')} onPress={() => screens.navigate('Receipts')} />
      <Row icon={Download} title={t('settings.export')} onPress={exportAll} />
      <Row icon={LogOut} title={t('settings.signOut')} onPress={() => leaveAccount(account)} />
      <Row icon={Trash} danger title={t('settings.delete')} onPress={() => setDeleting(true)} />
      {isDeleting && (
        <ConfirmSheet
          title={t('settings.delete')}
          text={t('settings.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAll}
          onClose={() => setDeleting(false)}
        />
      )}
    </Group>
  );
}
