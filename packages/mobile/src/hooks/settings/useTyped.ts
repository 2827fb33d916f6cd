import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

type Fault = 'required' | 'too_long' | 'email_invalid';

interface Typed {
  /** For a `Field`. */
  field: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  /** The clean value, or null, in which case the field says why from now on. */
  check: () => string | null;
  clear: () => void;
}

/** One typed value under a rule whose messages are codes of `forms.`. */
export function useTyped(rule: z.ZodType<string>, initial = ''): Typed {
  const { t } = useTranslation();
  const [value, onChangeText] = useState(initial);
  const [wasChecked, setChecked] = useState(false);
  const { data, error } = rule.safeParse(value);
  const fault = wasChecked ? (error?.issues[0]?.message as Fault | undefined) : undefined;
  return {
    field: { value, onChangeText, error: fault && t(`forms.${fault}`) },
    check() {
      setChecked(true);
      return data ?? null;
    },
    clear() {
      onChangeText('');
      setChecked(false);
    },
  };
}
