import '../../styles/record.css';

import { cleanText } from '@identity-check/common/typing';
import type { ReactNode } from 'react';

import { CopyButton } from '../ui/CopyButton';

interface FactProps {
  label: string;
  value: string;
  /** What the copy button copies. There is no button without it. */
  copy?: string;
  /** A remark after the value. */
  children?: ReactNode;
}

/** One labelled value, in a `<dl className="facts">`. The value is only ever shown as text. */
export function Fact({ label, value, copy, children }: FactProps): ReactNode {
  return (
    <div className="fact">
      <dt>{label}</dt>
      <dd>
        <bdi>{cleanText(value)}</bdi> {children}
      </dd>
      {copy && (
        <dd className="fact-copy">
          <CopyButton what={label} text={cleanText(copy)} />
        </dd>
      )}
    </div>
  );
}
