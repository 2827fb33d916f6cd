import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../ui/Field';

export function EmailField(props: Omit<ComponentProps<typeof Field>, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      label={t('help.email')}
      ltr
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
