import { deskRoutes, type BusinessForm } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { Pencil } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDesk } from '../../hooks/session/useDesk';
import { useReloadBusiness } from '../../hooks/session/useDeskQuery';
import { deskApi } from '../../provider/session/session';
import { Fact } from '../Record/Fact';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice, Notice } from '../ui/Notice';
import { BusinessFields } from './BusinessFields';

function EditBusiness({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { business } = useDesk();
  const reload = useReloadBusiness();
  const save = useMutation({
    mutationFn: (body: BusinessForm) => deskApi(deskRoutes.updateBusiness, { body }),
    onSuccess: () => reload().then(onClose),
  });
  return (
    <Dialog title={t('business.edit')} onClose={onClose}>
      <Notice tone="warning">{t('business.editWarning')}</Notice>
      <BusinessFields initial={business} onSubmit={save.mutate}>
        <ErrorNotice error={save.error} />
        <Button type="submit" variant="primary" busy={save.isPending}>
          {t('common.save')}
        </Button>
      </BusinessFields>
    </Dialog>
  );
}

/** The directory entry, as guests see it on Consent. The owner can change it. */
export function BusinessCard(): ReactNode {
  const { t } = useTranslation();
  const { business, member } = useDesk();
  const [editing, setEditing] = useState(false);
  return (
    <section className="card stack">
      <div className="spread">
        <h2>{t('business.title')}</h2>
        {member.role === 'owner' && (
          <Button icon={Pencil} onClick={() => setEditing(true)}>
            {t('business.edit')}
          </Button>
        )}
      </div>
      <dl className="facts">
        <Fact label={t('business.name')} value={business.name} />
        <Fact label={t('business.category')} value={t(`categories.${business.category}`)} />
        <Fact
          label={t('business.street')}
          value={`${business.street}, ${business.postcode} ${business.city}`}
        />
        <Fact
          label={t('business.siret')}
          value={business.siret.replace(/^(...)(...)(...)/, '$1 $2 $3 ')}
        />
      </dl>
      {editing && <EditBusiness onClose={() => setEditing(false)} />}
    </section>
  );
}
