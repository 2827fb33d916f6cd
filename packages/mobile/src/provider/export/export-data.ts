import { routes, toBase64, toInstant, toUtf8 } from '@identity-check/common';

import type { Account } from '../account/account';
import { clock } from '../clock/clock';
import { copiesSlot } from '../copy/copies';
import { documentsSlot } from '../documents/documents';
import { profileSlot } from '../profile/profile';
import { sharesSlot } from '../send/local-share';
import { settingsCell } from '../settings/settings';
import type { OutgoingFile } from '../share-sheet/types';
import { entitlementSlot } from '../subscription/entitlement';

/**
 * What the server and this device hold on an account, as one JSON file, less the secrets that
 * would let its reader act as the account. Rejects if either can't be read.
 */
export async function exportData({ api, cell, pictures }: Account): Promise<OutgoingFile> {
  const server = await api(routes.exportAccount);
  const documents = await Promise.all(
    (await cell(documentsSlot).load()).map(async ({ photoRef, selfieRef, ...document }) => ({
      ...document,
      photo: photoRef && (await pictures.load(photoRef)),
      selfie: selfieRef && (await pictures.load(selfieRef)),
    })),
  );
  const phone = {
    documents,
    profile: await cell(profileSlot).load(),
    shares: await cell(sharesSlot).load(),
    copies: await cell(copiesSlot).load(),
    entitlement: await cell(entitlementSlot).load(),
    settings: await settingsCell.load(),
  };
  const json = JSON.stringify({ exportedAt: toInstant(clock.now()), phone, server }, null, 2);
  return {
    name: 'identity-check-data.json',
    type: 'application/json',
    base64: toBase64(toUtf8(json)),
  };
}
