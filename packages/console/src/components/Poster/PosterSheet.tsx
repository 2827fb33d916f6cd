import type { StoredRequest } from '@identity-check/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDesk } from '../../hooks/session/useDesk';
import { formatsFor } from '../../provider/language/formats';
import type { Language } from '../../provider/language/language';
import { receptionLink } from '../../provider/request/reception-link';
import { Bilingual } from '../ui/Bilingual';
import { Brand } from '../ui/Brand';
import { QrCode } from '../ui/QrCode';

const STEPS = ['scan', 'choose', 'show'] as const;

/** Printed on the poster and shown in the list, so that staff can tell which one to withdraw. */
export const posterReference = ({ id }: StoredRequest): string => id.slice(0, 6).toUpperCase();

/** One page for the counter, in French and English. */
export function PosterSheet({ poster }: { poster: StoredRequest }): ReactNode {
  const { t } = useTranslation();
  const { business, key } = useDesk();
  const asked = (lng: Language) => ({
    count: poster.retentionDays,
    fields: formatsFor(lng).list(
      (['name', ...poster.fields] as const).map((field) =>
        t(`fields.${field}`, { lng }).toLowerCase(),
      ),
    ),
    day: formatsFor(lng).day(poster.expiresAt),
    reference: posterReference(poster),
  });
  return (
    <div className="sheet poster">
      <Brand />
      <p className="poster-host">{business.name}</p>
      <h3>
        <Bilingual text="poster.headline" />
      </h3>
      <QrCode text={receptionLink(business, key.publicKey, poster)} label={t('poster.qr')} />
      <ol>
        {STEPS.map((step) => (
          <li key={step}>
            <Bilingual text={`poster.steps.${step}`} />
          </li>
        ))}
      </ol>
      <p>
        <Bilingual text="poster.promise" />
      </p>
      <p className="small-print">
        <Bilingual text="poster.terms" values={asked} />
      </p>
    </div>
  );
}
