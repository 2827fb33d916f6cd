import type { BusinessForm } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessFields } from '../../components/Business/BusinessFields';
import { NewRecoveryCode } from '../../components/Key/NewRecoveryCode';
import { Button } from '../../components/ui/Button';
import { CardPage } from '../../components/ui/CardPage';
import { replaceHash } from '../../hooks/platform/useHash';
import { newRecoveryCode } from '../../provider/key/recovery-code';
import { enrol } from '../../provider/session/sign-in';

/** The business, then its recovery code. Nothing is created until the code has been retyped. */
export function EnrolPage(): ReactNode {
  const { t } = useTranslation();
  const [code] = useState(newRecoveryCode);
  const [business, setBusiness] = useState<BusinessForm>();
  const [editing, setEditing] = useState(true);
  const attempt = useMutation({
    mutationFn: (checked: BusinessForm) => enrol(checked, code),
    onSuccess: () => replaceHash('#/'),
  });

  if (editing || !business) {
    return (
      <CardPage title={t('access.enrol')} intro={t('access.enrolIntro')}>
        <BusinessFields
          initial={business}
          onSubmit={(checked) => {
            setBusiness(checked);
            setEditing(false);
            attempt.reset();
          }}
        >
          <Button type="submit" variant="primary">
            {t('common.continue')}
          </Button>
          <a className="button quiet" href="#/">
            {t('access.toSignIn')}
          </a>
        </BusinessFields>
      </CardPage>
    );
  }
  return (
    <CardPage title={t('key.newCode')} intro={t('access.codeIntro')}>
      <NewRecoveryCode
        code={code}
        confirmLabel={t('access.createPasskey')}
        action={{ ...attempt, mutate: () => attempt.mutate(business) }}
      />
      <Button variant="quiet" onClick={() => setEditing(true)}>
        {t('business.edit')}
      </Button>
    </CardPage>
  );
}
