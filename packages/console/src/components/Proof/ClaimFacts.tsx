import type { Claims } from '@identity-check/common/proof';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/language/useFormats';
import { Fact } from '../Record/Fact';

/** What a proof says, and nothing for what it leaves out. */
export function ClaimFacts({ claims }: { claims: Claims }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name, adult, address, nationality } = claims;
  return (
    <dl className="facts">
      {name && <Fact label={t('fields.name')} value={`${name.givenNames} ${name.surname}`} />}
      {adult !== undefined && (
        <Fact label={t('proof.adult')} value={adult ? t('proof.yes') : t('proof.no')} />
      )}
      {nationality && (
        <Fact label={t('fields.nationality')} value={formats.nationality(nationality)} />
      )}
      {address && (
        <Fact
          label={t('fields.address')}
          value={`${address.addressLine}, ${address.postcode} ${address.city}, ${formats.country(address.country)}`}
        />
      )}
    </dl>
  );
}
