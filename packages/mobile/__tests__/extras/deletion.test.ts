import { ApiError, routes } from '@identity-check/common';

import { deleteAccount } from '../../src/provider/account/leave-account';
import { documentsSlot } from '../../src/provider/documents/documents';
import { accountWith, PASSPORT } from './fixtures';

test.each([
  ['the server deletes it', [], []],
  ["the server's reply is lost", ['unreachable', 'unauthorized'], []],
  ['the server is out of reach', ['unreachable', 'unreachable'], [PASSPORT]],
  ['the server refuses', ['forbidden'], [PASSPORT]],
] as const)('the phone is wiped only once the account is gone: %s', async (_, failures, left) => {
  const coming = [...failures];
  const account = await accountWith((route) => {
    const failure = route === routes.deleteAccount && coming.shift();
    if (failure) throw new ApiError(failure);
  });
  await account.cell(documentsSlot).update(() => [PASSPORT]);
  const failed = await deleteAccount(account).then(
    () => false,
    () => true,
  );
  expect(failed).toBe(left.length > 0);
  expect(await account.cell(documentsSlot).refresh()).toEqual(left);
});
