import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Failure } from '../../components/ui/Boundary';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { vault } from '../../provider/storage/device-vault';

/** Storage could not be read. Nothing is replaced unless the traveller asks for it. */
export function StorageFailurePage(props: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Failure {...props}>
      <Button kind="plain" label={t('startup.erase')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('startup.erase')}
          text={t('startup.eraseText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => vault.erase().then(props.onRetry)}
          onClose={() => setAsking(false)}
        />
      )}
    </Failure>
  );
}
