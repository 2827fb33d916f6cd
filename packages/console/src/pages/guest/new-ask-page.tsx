import {
  directoryRoutes,
  typedText,
  type MyQrCode,
  type OptionalField,
} from '@identity-check/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { BadgeCheck, Send } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AskProgress } from '../../components/Ask/AskProgress';
import { FieldChoices } from '../../components/Request/FieldChoices';
import { Button } from '../../components/ui/Button';
import { CardPage } from '../../components/ui/CardPage';
import { CheckRow, TextField } from '../../components/ui/Field';
import { ErrorNotice } from '../../components/ui/Notice';
import { Loading } from '../../components/ui/StateView';
import { replaceHash } from '../../hooks/platform/useHash';
import { useHasPassed } from '../../hooks/platform/useNow';
import { useObserved } from '../../hooks/platform/useObserved';
import { useSchemaForm } from '../../hooks/platform/useSchemaForm';
import { connect } from '../../provider/api/connection';
import { ASK_HASH, prepareGuestAsk } from '../../provider/ask/guest-ask';
import { handOverToDesk } from '../../provider/ask/hand-over';
import { POLICE_FORM_FIELDS } from '../../provider/request/terms';
import { session } from '../../provider/session/session';
import { createPreference } from '../../provider/storage/preference';

const formSchema = z.object({ name: typedText(120), inFrance: z.literal('on', 'confirm_france') });

const lastName = createPreference('guest-name', z.string(), '');

function AskForm({ code }: { code: MyQrCode }) {
  const { t } = useTranslation();
  const desk = useObserved(session);
  const [fields, setFields] = useState<OptionalField[]>([]);
  const prepare = useMutation({
    mutationFn: (name: string) => prepareGuestAsk(code, { name, fields }),
    onSuccess: (id) => replaceHash(ASK_HASH + id),
  });
  const form = useSchemaForm(formSchema, ({ name }) => {
    lastName.set(name);
    prepare.mutate(name);
  });
  return (
    <form className="stack" {...form.props}>
      {desk.state === 'in' && (
        <>
          <Button variant="primary" icon={BadgeCheck} onClick={() => handOverToDesk(location.href)}>
            {t('guest.askAsDesk', { name: desk.businessName })}
          </Button>
          <p className="muted">{t('guest.orUnlisted')}</p>
        </>
      )}
      <TextField
        {...form.field('name')}
        label={t('guest.name')}
        defaultValue={lastName.get()}
        autoComplete="organization"
      />
      <FieldChoices value={fields} onChange={setFields} />
      <Button onClick={() => setFields(POLICE_FORM_FIELDS)}>{t('guest.policePreset')}</Button>
      <CheckRow {...form.field('inFrance')} label={t('guest.inFrance')} />
      <ErrorNotice error={prepare.error} />
      <Button type="submit" variant="primary" icon={Send} busy={prepare.isPending}>
        {t('ask.send')}
      </Button>
      <p className="caption">{t('guest.terms')}</p>
    </form>
  );
}

/** What staff see on scanning a My QR code. The code is spent only when they send the form. */
export function NewAskPage({ code }: { code: MyQrCode }): ReactNode {
  const { t } = useTranslation();
  // Any reply tells the server's time, without which a wrong clock would refuse a good code.
  const contact = useQuery({
    queryKey: ['health'],
    queryFn: () => connect()(directoryRoutes.health),
  });
  const expired = useHasPassed(code.expiresAt);
  return (
    <CardPage title={t('guest.title')} intro={t('guest.intro')}>
      {contact.isPending ? (
        <Loading failure={contact.failureReason} />
      ) : expired ? (
        <AskProgress state={{ state: 'code_expired', share: null }} />
      ) : (
        <AskForm code={code} />
      )}
    </CardPage>
  );
}
