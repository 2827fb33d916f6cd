import { asOf, sharesSlot, type LocalShare } from '../../provider/send/local-share';
import { useSlot } from '../account/useAccount';
import { useNow } from '../platform/useNow';

/** Every share as it stands now, newest first. */
export function useShares(): LocalShare[] {
  const now = useNow(15_000);
  return useSlot(sharesSlot).map((share) => asOf(share, now));
}
