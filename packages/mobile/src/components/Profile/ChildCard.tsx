import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '@identity-check/common';

import { useFormat } from '../../hooks/language/useFormat';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { CalendarButton } from './CalendarButton';
import { CountryField } from './CountryField';

interface Props {
  child: Child;
  number: number;
  errorOf: (field: keyof Child) => string | undefined;
  onChange: (child: Child) => void;
  onRemove: () => void;
}

export function ChildCard({ child, number, errorOf, onChange, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bind = (field: 'givenNames' | 'surname' | 'birthDate') => ({
    label: t(`fields.${field}`),
    value: child[field],
    error: errorOf(field),
    autoCorrect: false,
    onChangeText: (text: string) => onChange({ ...child, [field]: text }),
  });
  return (
    <Card>
      <Text bold>{t('profile.child', { number })}</Text>
      <Field {...bind('givenNames')} autoCapitalize="words" />
      <Field {...bind('surname')} autoCapitalize="words" />
      <Field {...bind('birthDate')} hint={t('profile.dateHint')} ltr />
      <CalendarButton onPick={(birthDate) => onChange({ ...child, birthDate })} />
      <CountryField
        label={t('fields.nationality')}
        name={format.nationality(child.nationality)}
        error={errorOf('nationality')}
        onChoose={({ alpha3 }) => onChange({ ...child, nationality: alpha3 })}
      />
      <Button kind="danger" label={t('profile.removeChild')} onPress={onRemove} />
    </Card>
  );
}
