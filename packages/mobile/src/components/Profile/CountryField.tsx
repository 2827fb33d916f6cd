import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { foldForSearch } from '@identity-check/common/typing';

import { useFormat } from '../../hooks/language/useFormat';
import type { Country } from '../../provider/language/formats';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ChoiceRow, Row } from '../ui/Row';
import { Text } from '../ui/Text';

const SHOWN = 8;

interface Props {
  label: string;
  /** The chosen country's name, or '' for none. */
  name: string;
  error?: string;
  onChoose: (country: Country) => void;
}

function CountrySearch({ name, onChoose }: Pick<Props, 'name' | 'onChoose'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useFormat()
    .countries()
    .filter((country) => foldForSearch(country.name).includes(foldForSearch(query)));
  return (
    <>
      <Field label={t('common.search')} value={query} onChangeText={setQuery} autoFocus />
      <View role="radiogroup">
        {found.slice(0, SHOWN).map((country) => (
          <ChoiceRow
            key={country.alpha2}
            title={country.name}
            chosen={country.name === name}
            onPress={() => onChoose(country)}
          />
        ))}
      </View>
      {found.length === 0 && <Text tone="muted">{t('common.noResults')}</Text>}
    </>
  );
}

export function CountryField({ label, name, error, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const choose = (country: Country) => {
    onChoose(country);
    setOpen(false);
  };
  return isOpen ? (
    <Card>
      <CountrySearch name={name} onChoose={choose} />
      <Button kind="plain" label={t('common.cancel')} onPress={() => setOpen(false)} />
    </Card>
  ) : (
    <Row
      label={label}
      title={name || t('profile.choose')}
      detail={error}
      danger={error !== undefined}
      onPress={() => setOpen(true)}
    />
  );
}
