import { routes } from '@identity-check/common';
import { verifyProof, type ProofVerdict } from '@identity-check/common/proof';
import { useQuery } from '@tanstack/react-query';

import { clock, connect } from '../../provider/api/connection';
import { useHash } from '../platform/useHash';
import { useHasPassed } from '../platform/useNow';

async function check(link: string): Promise<ProofVerdict> {
  // Only sets the clock, and carries nothing of the proof. Failing that, this device's time serves.
  await connect()(routes.health).catch(() => undefined);
  return verifyProof(link, { rpId: location.hostname, now: clock.now() });
}

/** The verdict on the proof in the page's address, which turns to `expired` when its time is up. */
export function useProofVerdict(): ProofVerdict | undefined {
  const hash = useHash();
  const { data } = useQuery({
    queryKey: ['proof', hash],
    queryFn: () => check(hash),
    networkMode: 'always',
  });
  const isOver = useHasPassed(data?.valid ? data.proof.expiresAt : undefined);
  return isOver ? { valid: false, reason: 'expired' } : data;
}
