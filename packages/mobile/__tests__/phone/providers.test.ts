import '../support/hermes';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { request } from 'react-native-permissions';

import { fromUtf8, toUtf8 } from '@identity-check/common';

import { incomingLinks } from '../../src/provider/links/incoming-links';
import { passkeys } from '../../src/provider/passkey/passkeys';
import { cameraPermission } from '../../src/provider/permissions/camera-permission';
import { presence } from '../../src/provider/presence/presence';
import { backings } from '../../src/provider/storage/backings';
import { exclusive } from '../../src/provider/storage/exclusive';
import { createVault } from '../../src/provider/storage/vault';
import { files } from '../support/fakes/files';
import { keychainItems, RNKeychainManager } from '../support/fakes/keychain';
import { nativeError } from '../support/fakes/native-error';
import { nativeModules } from '../support/fakes/native-modules';

const SECRET = toUtf8('Zoë SPECIMEN');

describe('storage', () => {
  afterEach(() => createVault(backings).erase());

  test('values and files are sealed under a key that stays on this device', async () => {
    const vault = createVault(backings);
    await vault.values.set('profile', SECRET);
    await vault.files.set('picture', SECRET);

    const restarted = createVault(backings);
    expect(fromUtf8((await restarted.values.get('profile'))!)).toBe('Zoë SPECIMEN');
    expect(fromUtf8((await restarted.files.get('picture'))!)).toBe('Zoë SPECIMEN');
    const stored = await createAsyncStorage('vault').getItem('sealed.profile');
    expect(atob(stored!)).not.toContain('SPECIMEN');
    expect(files.get('/documents/vault/sealed.picture')!.includes('SPECIMEN')).toBe(false);
    expect([...keychainItems.values()]).toMatchObject([
      { accessible: 'AccessibleWhenUnlockedThisDeviceOnly' },
    ]);

    await restarted.erase();
    expect([files.size, keychainItems.size]).toEqual([0, 0]);
    expect(await restarted.files.get('picture')).toBeNull();
  });

  test.each([
    ['fails', () => Promise.reject(nativeError('-25308'))],
    ['finds nothing', async () => false as const],
  ])('a keychain read that %s never replaces the key', async (_, read) => {
    await createVault(backings).values.set('profile', SECRET);
    const before = [...keychainItems.values()];

    const restarted = createVault(backings);
    jest.spyOn(RNKeychainManager, 'getGenericPasswordForOptions').mockImplementationOnce(read);
    await expect(restarted.values.set('other', SECRET)).rejects.toThrow();

    expect([...keychainItems.values()]).toEqual(before);
    expect(fromUtf8((await restarted.values.get('profile'))!)).toBe('Zoë SPECIMEN');
  });

  test('tasks of one name run in turn, also after a failure', async () => {
    const order: string[] = [];
    const first = exclusive('name', async () => {
      await new Promise((resolve) => setImmediate(resolve));
      order.push('first');
      throw new Error('failed');
    });
    await exclusive('name', async () => order.push('second'));
    await expect(first).rejects.toThrow('failed');
    expect(order).toEqual(['first', 'second']);
  });
});

test.each([
  ['cancelled', 'cancelled'],
  ['no_passkey', 'passkey_unknown'],
  ['failed', 'passkey_unavailable'],
])('a passkey sheet that ends in %s is reported as %s', async (native, code) => {
  nativeModules.NativePasskeys.sign.mockRejectedValueOnce(nativeError(native));
  await expect(passkeys.get({ challenge: 'AA' })).rejects.toMatchObject({ code });
});

test('a phone with no screen lock is told apart from a dismissed prompt', async () => {
  const confirm = () =>
    presence.confirm({ title: 'Send', cancel: '' }, { id: '', rpId: '', publicKey: '' });
  nativeModules.NativePresence.isAvailable.mockResolvedValueOnce(false);
  await expect(confirm()).rejects.toMatchObject({ code: 'no_lock' });
  nativeModules.NativePresence.confirm.mockRejectedValueOnce(nativeError('cancelled'));
  await expect(confirm()).rejects.toMatchObject({ code: 'cancelled' });
});

test('a camera that is blocked in the settings counts as denied', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');
  expect(await cameraPermission.request('To scan')).toBe('denied');
});

test('a link waits for a listener, until it is consumed', () => {
  const open = jest.mocked(Linking.addEventListener).mock.calls[0]![1];
  const listener = jest.fn();
  open({ url: 'https://identity-check.test/app/#code' });
  incomingLinks.subscribe(listener)();
  incomingLinks.consume();
  incomingLinks.subscribe(listener)();
  expect(listener.mock.calls).toEqual([['https://identity-check.test/app/#code']]);
});
