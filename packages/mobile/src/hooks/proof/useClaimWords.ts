import { useTranslation } from 'react-i18next';

import type { ClaimName, Claims } from '@identity-check/common/proof';

import { useFormat } from '../language/useFormat';

type ClaimWords = Record<ClaimName, { label: string; value: string | undefined }>;

/** Each claim's label, and its value in words where `claims` has one. */
export function useClaimWords({ name, adult, address, nationality }: Claims): ClaimWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    name: { label: t('fields.name'), value: name && `${name.givenNames} ${name.surname}` },
    adult: {
      label: t('proof.adult'),
      value: adult === undefined ? undefined : t(adult ? 'common.yes' : 'common.no'),
    },
    address: {
      label: t('fields.address'),
      value:
        address &&
        `${address.addressLine}, ${address.postcode} ${address.city}, ${format.country(address.country)}`,
    },
    nationality: {
      label: t('fields.nationality'),
      value: nationality && format.nationality(nationality),
    },
  };
}
