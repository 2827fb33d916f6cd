import { useEffect } from 'react';

import { routes } from '@identity-check/common';

import { sharesSlot } from '../../provider/send/local-share';
import { useAccount } from '../account/useAccount';
import { useScreens } from '../navigation/routes';

/** Tells the staff who made an ask if its screen is left with nothing sent. */
export function useDeclineOnLeaving(id: string): void {
  const { api, cell } = useAccount();
  const screens = useScreens();
  useEffect(
    () =>
      screens.addListener('beforeRemove', () => {
        if (
          cell(sharesSlot)
            .peek()
            ?.some((share) => share.requestId === id)
        )
          return;
        // If this is lost, the ask lapses by itself.
        api(routes.declineAsk, { params: { id }, body: { reason: 'declined' } }).catch(
          () => undefined,
        );
      }),
    [api, cell, id, screens],
  );
}
