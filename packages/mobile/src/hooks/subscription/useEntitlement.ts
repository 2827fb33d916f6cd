import { MINUTE_MS } from '@identity-check/common';

import { entitlementAt, entitlementSlot } from '../../provider/subscription/entitlement';
import type { Entitlement } from '../../provider/subscription/types';
import { useSlot } from '../account/useAccount';
import { useNow } from '../platform/useNow';

/** The account's entitlement as it stands now, or null if it never had a plan. */
export const useEntitlement = (): Entitlement | null =>
  entitlementAt(useSlot(entitlementSlot), useNow(MINUTE_MS));

export const useIsPlus = (): boolean => useEntitlement()?.active ?? false;
