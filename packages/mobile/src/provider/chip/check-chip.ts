import { routes } from '@identity-check/common';
import type { ChipFiles, ChipVerdict } from '@identity-check/common/chip';

import { publicApi } from '../api/api';
import { clock } from '../clock/clock';

/**
 * Checks a chip's files on this device. It downloads every state's roots, so that the server
 * learns nothing of the document, and keeps none, so that a withdrawn root is never used.
 * @throws ApiError where the roots can't be downloaded.
 */
export async function checkChip(files: ChipFiles): Promise<ChipVerdict> {
  const [{ authenticateChip }, { roots }] = await Promise.all([
    import('@identity-check/common/chip'),
    publicApi(routes.trustRoots),
  ]);
  return authenticateChip(files, roots, new Date(clock.now()));
}
