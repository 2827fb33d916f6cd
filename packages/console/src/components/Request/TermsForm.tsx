import { MAX_RETENTION_DAYS } from '@identity-check/common';
import { asciiDigits } from '@identity-check/common/typing';
import { RotateCcw } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useSchemaForm } from '../../hooks/platform/useSchemaForm';
import { useDesk } from '../../hooks/session/useDesk';
import { PRESETS, type Terms } from '../../provider/request/terms';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { FieldChoices } from './FieldChoices';

const formSchema = z.object({
  days: z
    .string()
    .transform((text) => asciiDigits(text).trim())
    .refine((text) => /^\d+$/.test(text) && +text >= 1 && +text <= MAX_RETENTION_DAYS, 'retention')
    .transform(Number),
});

interface TermsFormProps {
  initial: Terms;
  onSubmit: (terms: Terms) => void;
  /** Further controls, and the submit button. */
  children: ReactNode;
}

/** The fields to ask for, and how long to keep them. */
export function TermsForm({ initial, onSubmit, children }: TermsFormProps): ReactNode {
  const { t } = useTranslation();
  const { category } = useDesk().business;
  const [fields, setFields] = useState(initial.fields);
  const [days, setDays] = useState(String(initial.retentionDays));
  const form = useSchemaForm(formSchema, (valid) =>
    onSubmit({ fields, retentionDays: valid.days }),
  );
  const reset = () => {
    setFields(PRESETS[category].fields);
    setDays(String(PRESETS[category].retentionDays));
  };
  return (
    <form className="stack" {...form.props}>
      <FieldChoices value={fields} onChange={setFields} />
      <TextField
        {...form.field('days')}
        label={t('request.retention')}
        hint={t('request.retentionHint')}
        inputMode="numeric"
        autoComplete="off"
        value={days}
        onChange={(event) => setDays(event.target.value)}
      />
      <Button variant="quiet" icon={RotateCcw} onClick={reset}>
        {t('request.preset', { category: t(`categories.${category}`) })}
      </Button>
      {children}
    </form>
  );
}
