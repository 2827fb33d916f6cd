import type { ReactElement } from 'react';

import { VerifiedSteps } from '../../components/Chip/VerifiedSteps';
import { SaveDraft } from '../../components/Setup/SaveDraft';
import type { SetupStep } from '../../hooks/setup/routes';

export function ChipPage({ navigation, route: { params } }: SetupStep<'SetupChip'>): ReactElement {
  const fallBack = (): void => navigation.popTo('SetupReview', { ...params, level: 'quick' });
  return (
    <SaveDraft>
      {(save) => <VerifiedSteps {...params} onDone={save} onUseQuick={fallBack} />}
    </SaveDraft>
  );
}
