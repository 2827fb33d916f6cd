import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../hooks/theme/colors';
import type { LocalShare } from '../../provider/send/local-share';
import { Badge } from '../ui/Badge';

export const STATUS_TONES: Record<LocalShare['status'], Tone> = {
  pending: 'warning',
  not_sent: 'danger',
  delivered: 'success',
  read: 'success',
  revoked: 'muted',
  expired: 'muted',
};

export function StatusBadge({ status }: Pick<LocalShare, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`shares.status.${status}`)} tone={STATUS_TONES[status]} />;
}
