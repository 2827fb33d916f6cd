import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MrzReading } from '@identity-check/common/mrz';

import { useFormat } from '../../hooks/language/useFormat';
import { Group } from '../ui/Group';
import { InfoRow } from '../ui/Row';

/** What an MRZ says that its holder can't change. */
export function ReadDetails({
  reading,
  withNames,
}: {
  reading: MrzReading;
  withNames: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { documentDate, nationality } = useFormat();
  const rows: [label: string, value: string | null][] = [
    [t('fields.surname'), withNames ? reading.surname : null],
    [t('fields.givenNames'), withNames ? reading.givenNames : null],
    [t('fields.birthDate'), reading.birthDate && documentDate(reading.birthDate)],
    [t('fields.nationality'), nationality(reading.nationality)],
    [t('fields.sex'), t(`sexes.${reading.sex}`)],
    [t('setup.fields.number'), reading.number],
    [t('setup.fields.issuingCountry'), nationality(reading.issuingCountry)],
    [t('setup.fields.expiry'), reading.expiry && documentDate(reading.expiry)],
  ];
  return (
    <Group title={t(`setup.kinds.${reading.kind}`)}>
      {rows.map(([label, value]) =>
        value ? <InfoRow key={label} label={label} title={value} /> : null,
      )}
    </Group>
  );
}
