import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { errorText } from '../../provider/language/error-text';
import type { Tone } from './Notice';
import { Spinner } from './Spinner';

interface StateViewProps {
  /** A spinner if there is none. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, waiting or failed state, centred in its container. */
export function StateView(props: StateViewProps): ReactNode {
  const { icon: Icon, tone = 'info', title, text, children } = props;
  return (
    <div className="state-view">
      <span className={`emblem ${tone}`}>{Icon ? <Icon /> : <Spinner />}</span>
      <div role="status">
        <p className="state-title">{title}</p>
        {text && <p className="muted">{text}</p>}
      </div>
      {children}
    </div>
  );
}

/** A wait, with the reason if attempts are failing. */
export function Loading({ failure }: { failure?: unknown }): ReactNode {
  const { t } = useTranslation();
  return <StateView title={t('common.loading')} text={failure ? errorText(failure) : undefined} />;
}
