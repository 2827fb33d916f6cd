import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { routes } from '@identity-check/common';

import { myQrSlot, topUpTokens } from '../../provider/asks/my-qr-codes';
import { passSecretSlot } from '../../provider/asks/pass-secret';
import { vetAsk } from '../../provider/asks/vet-ask';
import { clock } from '../../provider/clock/clock';
import { showToast } from '../../provider/feedback/toast';
import { hasExpired, type ConsentRequest } from '../../provider/send/consent';
import { sharesSlot } from '../../provider/send/local-share';
import { useAccount } from '../account/useAccount';
import { useScreens } from '../navigation/routes';
import { isInterruptible, useRootScreen } from '../navigation/useRootScreen';

const POLL_MS = 4000;

/** Keeps My QR's tokens stocked, and opens Consent once for each ask that checks out. */
export function useAskWatcher(isLive: boolean): void {
  const { t } = useTranslation();
  const { api, cell } = useAccount();
  const screens = useScreens();
  const screen = useRootScreen();
  const shown = useRef(new Set<string>());

  useQuery({
    queryKey: ['tokens'],
    queryFn: () => topUpTokens(api, cell(myQrSlot), clock.now()).then(() => null),
  });

  const { data: asks } = useQuery({
    queryKey: ['asks'],
    refetchInterval: !isLive && POLL_MS,
    async queryFn() {
      const secrets = { codes: cell(myQrSlot), passSecret: cell(passSecretSlot) };
      const passed: ConsentRequest[] = [];
      for (const ask of (await api(routes.listAsks)).items) {
        const { id } = ask.terms;
        const shares = await cell(sharesSlot).load();
        if (shares.some((share) => share.requestId === id)) continue;
        const verdict = await vetAsk(ask, secrets, clock.now());
        if (typeof verdict !== 'string') {
          passed.push(verdict);
          continue;
        }
        await api(routes.declineAsk, { params: { id }, body: { reason: verdict } });
        if (verdict === 'code_expired') showToast(t('myQr.late'), 'error');
      }
      return passed;
    },
  });

  useEffect(() => {
    const ask = asks?.find(
      (one) => !shown.current.has(one.requestId) && !hasExpired(one, clock.now()),
    );
    if (!ask || !isInterruptible(screen) || screen === 'Consent') return;
    shown.current.add(ask.requestId);
    screens.navigate('Consent', { ask });
  }, [asks, screen, screens]);
}
