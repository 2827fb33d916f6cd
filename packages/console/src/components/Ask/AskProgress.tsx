import type { AskState } from '@identity-check/common';
import { CircleAlert, CircleX, Clock, ShieldAlert, Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { errorText } from '../../provider/language/error-text';
import { RecordGone } from '../Record/RecordView';
import { StateView } from '../ui/StateView';

const LOOKS = {
  waiting: {},
  seen: { icon: Smartphone },
  answered: {},
  declined: { icon: CircleX, tone: 'warning' },
  expired: { icon: Clock, tone: 'warning' },
  code_expired: { icon: Clock, tone: 'warning' },
  not_authentic: { icon: ShieldAlert, tone: 'danger' },
} as const;

interface AskProgressProps {
  /** Undefined until the server has the ask. */
  state: AskState | undefined;
  /** Whether the answer has been revoked or has expired. */
  gone?: boolean;
  /** A refusal, which is final. */
  error?: unknown;
  /** Why the last attempt failed, while more are being made. */
  failure?: unknown;
}

/** Where a request to one traveller stands, until there is a record to show. */
export function AskProgress({ state, gone, error, failure }: AskProgressProps): ReactNode {
  const { t } = useTranslation();
  if (gone) return <RecordGone />;
  if (error) {
    return (
      <StateView icon={CircleAlert} tone="danger" title={t('ask.failed')} text={errorText(error)} />
    );
  }
  if (failure)
    return <StateView tone="warning" title={t('ask.retrying')} text={errorText(failure)} />;
  if (!state) return <StateView title={t('ask.sending')} />;
  return (
    <StateView
      {...LOOKS[state.state]}
      title={t(`ask.states.${state.state}.title`)}
      text={t(`ask.states.${state.state}.text`)}
    />
  );
}
