import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  /** The sheet closes once this has succeeded. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** The question before something that can't be undone. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = async () => {
    await onConfirm();
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{text}</Text>
      <Button kind="danger" label={confirmLabel} onPress={confirm} />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
