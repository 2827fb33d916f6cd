import { useTranslation } from 'react-i18next';

import type { MrzError } from '@identity-check/common/mrz';

/** Words a refused MRZ with its cause and its field. */
export function useMrzErrorText(): (error: MrzError) => string {
  const { t } = useTranslation();
  return ({ code, field }) => {
    if (field === 'lines') return t('setup.errors.lines');
    if (field === 'kind') return t(`setup.errors.${code === 'format' ? field : code}`);
    const isSent =
      field === 'name' || field === 'birthDate' || field === 'nationality' || field === 'sex';
    return t(`setup.errors.${code}`, {
      field: isSent ? t(`fields.${field}`) : t(`setup.fields.${field}`),
    });
  };
}
