import { businessFormSchema, CATEGORIES, type BusinessForm } from '@identity-check/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchemaForm } from '../../hooks/platform/useSchemaForm';
import { SelectField, TextField } from '../ui/Field';

interface BusinessFieldsProps {
  initial?: BusinessForm;
  onSubmit: (business: BusinessForm) => void;
  /** The submit button. */
  children: ReactNode;
}

/** The directory entry's form, under the same rules as the server's. */
export function BusinessFields({ initial, onSubmit, children }: BusinessFieldsProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(businessFormSchema, onSubmit);
  const field = (name: keyof BusinessForm) => ({
    ...form.field(name),
    label: t(`business.${name}`),
    defaultValue: initial?.[name],
  });
  return (
    <form className="stack" {...form.props}>
      <TextField {...field('name')} hint={t('business.nameHint')} autoComplete="organization" />
      <SelectField {...field('category')}>
        {CATEGORIES.map((category) => (
          <option key={category} value={category}>
            {t(`categories.${category}`)}
          </option>
        ))}
      </SelectField>
      <TextField {...field('street')} autoComplete="address-line1" />
      <div className="postcode-city">
        <TextField {...field('postcode')} inputMode="numeric" autoComplete="postal-code" />
        <TextField {...field('city')} autoComplete="address-level2" />
      </div>
      <TextField {...field('siret')} hint={t('business.siretHint')} inputMode="numeric" />
      {children}
    </form>
  );
}
