import { OPTIONAL_FIELDS, optionalFieldsOf, type OptionalField } from '@identity-check/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '../ui/Field';

interface FieldChoicesProps {
  value: OptionalField[];
  onChange: (fields: OptionalField[]) => void;
}

export function FieldChoices({ value, onChange }: FieldChoicesProps): ReactNode {
  const { t } = useTranslation();
  const toggle = (field: OptionalField, on: boolean) =>
    onChange(on ? optionalFieldsOf([...value, field]) : value.filter((other) => other !== field));
  return (
    <fieldset className="stack tight">
      <legend>{t('ask.fields')}</legend>
      <div className="group">
        {OPTIONAL_FIELDS.map((field) => (
          <CheckRow
            key={field}
            label={t(`fields.${field}`)}
            checked={value.includes(field)}
            onChange={(event) => toggle(field, event.target.checked)}
          />
        ))}
      </div>
      <p className="caption">{t('ask.fieldsHint')}</p>
    </fieldset>
  );
}
