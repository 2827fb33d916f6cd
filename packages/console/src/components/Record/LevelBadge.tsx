import type { Level } from '@identity-check/common';
import { BadgeCheck, Zap } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

export function LevelBadge({ level }: { level: Level }): ReactNode {
  const { t } = useTranslation();
  const verified = level === 'verified';
  return (
    <Badge tone={verified ? 'success' : 'neutral'} icon={verified ? BadgeCheck : Zap}>
      {t(`levels.${level}.name`)}
    </Badge>
  );
}
