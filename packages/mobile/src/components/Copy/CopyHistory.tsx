import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSlot } from '../../hooks/account/useAccount';
import { useFormat } from '../../hooks/language/useFormat';
import { copiesSlot } from '../../provider/copy/copies';
import { Badge } from '../ui/Badge';
import { Group } from '../ui/Group';
import { InfoRow } from '../ui/Row';

/** Who was given a copy, and when. */
export function CopyHistory(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const copies = useSlot(copiesSlot);
  if (copies.length === 0) return null;
  return (
    <Group title={t('copy.history')}>
      {copies.map(({ id, recipient, createdAt }) => (
        <InfoRow
          key={id}
          title={recipient}
          detail={format.dateTime(createdAt)}
          end={<Badge tone="success" label={t('copy.used')} />}
        />
      ))}
    </Group>
  );
}
