import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRecord, type Choice, type Holder, type OptionalField } from '@identity-check/common';

import { clock, today } from '../../provider/clock/clock';
import { documentProblem } from '../../provider/documents/documents';
import type { IdentityDocument } from '../../provider/documents/types';
import { AppError } from '../../provider/errors/app-error';
import { haptics } from '../../provider/haptics/haptics';
import { profileSlot } from '../../provider/profile/profile';
import { holderOf, sealConsent, type ConsentRequest } from '../../provider/send/consent';
import { useAccount, useSlot } from '../account/useAccount';
import { useConfirmOwner } from '../account/useConfirmOwner';

export interface Consent {
  holder: Holder;
  choice: Choice;
  setField(field: OptionalField, on: boolean): void;
  setChild(id: string, on: boolean): void;
  /** Confirms, seals and queues, once. Resolves to the share's id when it is on disk. */
  send(): Promise<string>;
}

const toggled = <T>(items: readonly T[], item: T, on: boolean) =>
  on ? [...items, item] : items.filter((other) => other !== item);

export function useConsent(request: ConsentRequest, document: IdentityDocument): Consent {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const confirmOwner = useConfirmOwner();
  const holder = holderOf(document, useSlot(profileSlot));
  const sentId = useRef<string>(null);
  // Children go by their own toggles, which always start off.
  const [choice, setChoice] = useState<Choice>({
    fields: request.trust === 'unlisted' ? ['children'] : request.fields,
    childIds: [],
  });
  return {
    holder,
    choice,
    setField: (field, on) =>
      setChoice((old) => ({ ...old, fields: toggled(old.fields, field, on) })),
    setChild: (id, on) => setChoice((old) => ({ ...old, childIds: toggled(old.childIds, id, on) })),
    async send() {
      if (sentId.current) return sentId.current;
      const problem = documentProblem(document, today());
      if (problem) throw new AppError(problem);
      const record = buildRecord(holder, request.fields, choice);
      await confirmOwner(t('consent.prompt', { name: request.name }));
      const share = await sealConsent(request, record, choice.childIds, clock.now());
      await queue.add(share);
      haptics('success');
      return (sentId.current = share.id);
    },
  };
}
