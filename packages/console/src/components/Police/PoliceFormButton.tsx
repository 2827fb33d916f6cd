import { localDay, MINUTE_MS, type IdentityRecord } from '@identity-check/common';
import { Printer } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/platform/useNow';
import { BLANK_FORM, policeFormsOf } from '../../provider/record/police-form';
import { Button } from '../ui/Button';
import { PrintPreview } from '../ui/PrintPreview';
import { PoliceSheet, type Host } from './PoliceSheet';

interface PoliceFormButtonProps {
  host: Host;
  /** A blank form is printed without one. */
  record?: IdentityRecord;
  variant?: 'primary' | 'secondary' | 'quiet';
}

export function PoliceFormButton({ host, record, variant }: PoliceFormButtonProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const today = localDay(useNow(MINUTE_MS));
  const forms = record ? policeFormsOf(record, today) : [BLANK_FORM];
  const title = t(record ? 'police.open' : 'police.blank');
  const notes = [
    t(record?.nationality === 'FRA' ? 'police.notForFrench' : 'police.howTo'),
    forms.length > 1 ? t('police.olderChildren') : '',
  ];
  return (
    <>
      <Button variant={variant} icon={Printer} onClick={() => setOpen(true)}>
        {title}
      </Button>
      {open && (
        <PrintPreview title={title} note={notes.join(' ')} onClose={() => setOpen(false)}>
          {forms.map((form, at) => (
            <PoliceSheet key={at} form={form} host={host} />
          ))}
        </PrintPreview>
      )}
    </>
  );
}
