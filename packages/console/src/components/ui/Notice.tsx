import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { errorText } from '../../provider/language/error-text';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export type Tone = keyof typeof ICONS;

interface NoticeProps {
  tone?: Tone;
  title?: string;
  children: ReactNode;
}

/** A tinted box. A `danger` one is announced at once. */
export function Notice({ tone = 'info', title, children }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <div className={`notice ${tone}`} role={tone === 'danger' ? 'alert' : undefined}>
      <Icon />
      <div>
        {title && <strong>{title}</strong>}
        {children}
      </div>
    </div>
  );
}

/** Words an error, and shows nothing when there is none. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger">{errorText(error)}</Notice> : null;
}
