import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveSelfie } from '../../components/Face/LiveSelfie';
import { SaveDraft } from '../../components/Setup/SaveDraft';
import { Screen } from '../../components/ui/Screen';
import type { SetupStep } from '../../hooks/setup/routes';
import type { DocumentDraft, Picture } from '../../provider/documents/types';

export function SelfiePage({ route }: SetupStep<'SetupSelfie'>): ReactElement {
  const { t } = useTranslation();
  const { reviewed, photo } = route.params;
  const draftWith = (selfie: Picture | null): DocumentDraft => ({
    ...reviewed,
    level: 'quick',
    chipAuthResult: 'none',
    faceScore: null,
    photo,
    selfie,
  });
  return (
    <SaveDraft>
      {(save) => (
        <Screen title={t('setup.selfie')}>
          <LiveSelfie
            onCaptured={(selfie) => save(draftWith(selfie))}
            onUnavailable={() => save(draftWith(null))}
          />
        </Screen>
      )}
    </SaveDraft>
  );
}
