import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Tone } from './Notice';

interface BadgeProps {
  tone?: Tone | 'neutral';
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon: Icon, children }: BadgeProps): ReactNode {
  return (
    <span className={`badge ${tone}`}>
      {Icon && <Icon />}
      {children}
    </span>
  );
}
