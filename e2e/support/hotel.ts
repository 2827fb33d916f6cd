import { openShare, type IdentityRecord, type SealedShare } from '@identity-check/common';
import { demoRoutes } from '@identity-check/common/demo';

import { demoPrivateKey } from '../../packages/server/src/demo/businesses';
import type { Server } from '../../packages/server/src/server';
import { apiFor } from '../../packages/server/test/support/actors';

/** A seeded business's reception link, with no desk open. */
export async function seededLink(demo: Server, wanted: 'verified' | 'belgian'): Promise<string> {
  const { items } = await apiFor(demo)(demoRoutes.directory);
  return items.find(({ kind }) => kind === wanted)?.link ?? '';
}

/** What the seeded business that a share was sent to finds in it. */
export const openAsHotel = (share: SealedShare): Promise<IdentityRecord> =>
  openShare(share, demoPrivateKey(share.businessId));
