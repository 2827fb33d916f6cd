import { Platform } from 'react-native';

import { ApiError, passAskKey, routes } from '@identity-check/common';

import { passSecretSlot } from '../../src/provider/asks/pass-secret';
import { replacePass, signedPass } from '../../src/provider/wallet/pass';
import { wallet } from '../../src/provider/wallet/wallet';
import { nativeError } from '../support/fakes/native-error';
import { nativeModules } from '../support/fakes/native-modules';
import { accountWith } from './fixtures';

async function setUp() {
  const server = { lookupToken: '', losesReplies: false };
  const account = await accountWith(async (route, { body }) => {
    if (route === routes.setPass) {
      server.lookupToken = body.lookupToken ?? '';
      if (server.losesReplies) throw new ApiError('unreachable');
      return { ok: true };
    }
    if ((await passAskKey(body.secret ?? '')).token !== server.lookupToken)
      throw new ApiError('not_found');
    return { pass: `signed ${body.secret}` };
  });
  return { server, account, held: () => account.cell(passSecretSlot).load() };
}

test('the first pass is registered, and later ones are the same pass', async () => {
  const { account, held } = await setUp();
  const first = await signedPass(account, 'apple');
  expect(first).toBe(`signed ${await held()}`);
  expect(await signedPass(account, 'google')).toBe(first);
});

test('a replacement whose reply is lost is finished with the secret that the server took', async () => {
  const { server, account, held } = await setUp();
  const old = await replacePass(account);
  server.losesReplies = true;
  await expect(replacePass(account)).rejects.toMatchObject({ code: 'unreachable' });
  const taken = server.lookupToken;
  server.losesReplies = false;
  await signedPass(account, 'apple');
  expect(await held()).not.toBe(old);
  expect((await passAskKey((await held()) ?? '')).token).toBe(taken);
});

test('a pass that another phone replaced is not brought back', async () => {
  const { server, account, held } = await setUp();
  const old = await replacePass(account);
  server.lookupToken = "another phone's";
  expect(await signedPass(account, 'apple')).toBe(`signed ${await held()}`);
  expect(await held()).not.toBe(old);
});

describe("the phone's wallet", () => {
  const native = Object.assign(nativeModules.NativeWalletManager, {
    addPassFromUrl: jest.fn().mockResolvedValue(true),
    addPassToGoogleWallet: jest.fn().mockResolvedValue(undefined),
  });

  test('iOS is given the pass as data', async () => {
    expect(await wallet.add('apple', 'UEsD')).toEqual({ state: 'added' });
    expect(native.addPassFromUrl).toHaveBeenCalledWith(
      'data:application/vnd.apple.pkpass;base64,UEsD',
      null,
    );
  });

  test('a cancelled sheet, a pass already there and a phone with no wallet are told apart', async () => {
    native.addPassFromUrl.mockRejectedValueOnce(nativeError('USER_CANCELLED'));
    await expect(wallet.add('apple', 'UEsD')).rejects.toMatchObject({ code: 'cancelled' });
    native.addPassFromUrl.mockRejectedValueOnce(nativeError('PASS_ALREADY_EXISTS'));
    expect(await wallet.add('apple', 'UEsD')).toEqual({ state: 'added' });
    native.canAddPasses.mockResolvedValueOnce(false);
    expect(await wallet.add('apple', 'UEsD')).toEqual({ state: 'unavailable' });
  });

  test('Android is given the save token', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    expect(await wallet.add('google', 'a.b.c')).toEqual({ state: 'added' });
    expect(native.addPassToGoogleWallet).toHaveBeenCalledWith('a.b.c');
    platform.restore();
  });
});
