import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui/Field';

interface RecoveryCodeFieldProps {
  value: string;
  error: unknown;
  autoFocus?: boolean;
  onChange: (typed: string) => void;
}

/** A field that the browser neither remembers nor sends to a spelling service. */
export function RecoveryCodeField({ onChange, ...field }: RecoveryCodeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      className="mono"
      label={t('key.code')}
      hint={t('key.codeHint')}
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect="off"
      spellCheck={false}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}
