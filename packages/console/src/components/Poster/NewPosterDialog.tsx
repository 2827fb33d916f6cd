import type { StoredRequest } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosters } from '../../hooks/request/usePosters';
import { useTerms } from '../../hooks/request/useTerms';
import type { Terms } from '../../provider/request/terms';
import { TermsForm } from '../Request/TermsForm';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SelectField } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';

const LIVES_IN_MONTHS = [1, 3, 6, 12];
const SEASON_MONTHS = 6;
const DAYS_A_MONTH = 365 / 12;

interface NewPosterDialogProps {
  onCreated: (poster: StoredRequest) => void;
  onClose: () => void;
}

export function NewPosterDialog({ onCreated, onClose }: NewPosterDialogProps): ReactNode {
  const { t } = useTranslation();
  const posters = usePosters();
  const [terms] = useTerms();
  const [months, setMonths] = useState(SEASON_MONTHS);
  const create = useMutation({
    mutationFn: (chosen: Terms) => posters.create(chosen, Math.round(months * DAYS_A_MONTH)),
    onSuccess: onCreated,
  });
  return (
    <Dialog title={t('posters.new')} onClose={onClose}>
      <TermsForm initial={terms} onSubmit={create.mutate}>
        <SelectField
          label={t('posters.life')}
          value={months}
          onChange={(event) => setMonths(Number(event.target.value))}
        >
          {LIVES_IN_MONTHS.map((count) => (
            <option key={count} value={count}>
              {t('posters.months', { count })}
            </option>
          ))}
        </SelectField>
        <ErrorNotice error={create.error} />
        <Button type="submit" variant="primary" busy={create.isPending}>
          {t('posters.create')}
        </Button>
      </TermsForm>
    </Dialog>
  );
}
