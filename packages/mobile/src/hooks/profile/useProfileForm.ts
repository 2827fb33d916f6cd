import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';

import { alpha2Of } from '@identity-check/common/countries';

import { today } from '../../provider/clock/clock';
import { profileSlot } from '../../provider/profile/profile';
import {
  readProfile,
  type FormErrors,
  type ProfileDraft,
} from '../../provider/profile/profile-form';
import { useAccount, useSlot } from '../account/useAccount';
import { useDocuments } from '../documents/useDocuments';

interface ProfileForm {
  draft: ProfileDraft;
  isDirty: boolean;
  change(changes: Partial<ProfileDraft>): void;
  addChild(): void;
  errorOf(path: string): string | undefined;
  /** Resolves to false, with the errors beside their fields, if the draft is not valid. */
  save(): Promise<boolean>;
}

export function useProfileForm(): ProfileForm {
  const { t, i18n } = useTranslation();
  const cell = useAccount().cell(profileSlot);
  const { address, email, children } = useSlot(profileSlot);
  const { primary } = useDocuments();
  const [initial] = useState<ProfileDraft>({
    address: address ?? {
      addressLine: '',
      postcode: '',
      city: '',
      country: alpha2Of(primary?.issuingCountry ?? '') ?? '',
    },
    email: email ?? '',
    children,
  });
  const [draft, setDraft] = useState(initial);
  const [hasTried, setTried] = useState(false);
  const read = readProfile(draft, today(), i18n.language);
  const errors: FormErrors = hasTried && 'errors' in read ? read.errors : {};
  const change = (changes: Partial<ProfileDraft>) => setDraft((old) => ({ ...old, ...changes }));
  return {
    draft,
    isDirty: draft !== initial,
    change,
    addChild() {
      const child = {
        id: uuid(),
        givenNames: '',
        surname: '',
        birthDate: '',
        nationality: primary?.nationality ?? '',
      };
      change({ children: [...draft.children, child] });
    },
    errorOf(path) {
      const code = errors[path];
      return code && t(`forms.${code}`);
    },
    async save() {
      setTried(true);
      if ('errors' in read) return false;
      await cell.update(() => read.profile);
      return true;
    },
  };
}
