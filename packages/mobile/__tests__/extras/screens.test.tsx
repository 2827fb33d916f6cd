import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { AppState, NativeModules, Text, type AppStateStatus } from 'react-native';

import { SettingsStack } from '../../src/app/SettingsStack';
import { AppLock } from '../../src/components/Lock/AppLock';
import { AccountContext } from '../../src/hooks/account/useAccount';
import { copiesSlot } from '../../src/provider/copy/copies';
import { documentsSlot } from '../../src/provider/documents/documents';
import { startLanguages } from '../../src/provider/language/i18n';
import { changeSettings } from '../../src/provider/settings/settings';
import { files } from '../support/fakes/files';
import { nativeError } from '../support/fakes/native-error';
import { nativeModules } from '../support/fakes/native-modules';
import { accountWith, PASSPORT } from './fixtures';

const SLOW = { timeout: 60_000 };

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, SLOW);
  await fireEventAsync.press(button);
}

async function show(children: React.ReactNode, { hasPicture = true } = {}) {
  await startLanguages('en');
  const account = await accountWith(() => undefined);
  const photoRef = hasPicture
    ? await account.pictures.save({ base64: 'b3JpZ2luYWw=', width: 1250, height: 880 })
    : null;
  await account.cell(documentsSlot).update(() => [{ ...PASSPORT, photoRef }]);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await renderAsync(
    <AccountContext value={account}>
      <QueryClientProvider client={client}>
        <NavigationContainer>{children}</NavigationContainer>
      </QueryClientProvider>
    </AccountContext>,
  );
  return account;
}

async function buyOnTheWayToTheCopy() {
  await press('Watermarked copy');
  await press(/for a month/);
  await press('Confirm the purchase');
}

test('the phone shares a PDF of the flattened copy alone, and records it only once it went', async () => {
  NativeModules.RNSVGSvgViewModule = {
    toDataURL: (_view: number, _size: unknown, done: (png: string) => void) => done('ZHJhd2luZw=='),
  };
  nativeModules.ImageResizer.createResizedImage.mockImplementation(async (uri: string) => {
    files.set('/caches/flat.jpg', Buffer.from(`flat ${uri}`));
    return { path: '/caches/flat.jpg', width: 1050, height: 807 };
  });
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    files.set('/caches/print.pdf', Buffer.from(html));
    return { uri: 'file:///caches/print.pdf', numberOfPages: 1 };
  });
  Object.assign(nativeModules.RNShare, { isBase64File: async () => false });
  const cached = () => [...files.keys()].filter((path) => path.startsWith('/caches'));
  const account = await show(<SettingsStack />);
  await buyOnTheWayToTheCopy();

  await press('Create the copy');
  expect(screen.getByText('Fill in this field.')).toBeTruthy();
  await fireEventAsync.changeText(screen.getByLabelText('Recipient'), '  Agence  du Port ');
  await press('Create the copy');
  await screen.findByLabelText(/^Agence du Port · .* · single use$/, {}, SLOW);

  nativeModules.RNShare.open.mockResolvedValueOnce({ success: false });
  await press('Share as a PDF');
  await screen.findByRole('button', { name: 'Share as a PDF', busy: false }, SLOW);
  expect([await account.cell(copiesSlot).load(), cached()]).toEqual([[], []]);

  await press('Share as a PDF');
  await screen.findByText('Used', {}, SLOW);
  expect(await account.cell(copiesSlot).load()).toMatchObject([
    { recipient: 'Agence du Port', used: true },
  ]);
  expect(cached()).toEqual(['/caches/outgoing/copy.pdf']);
  const images = files
    .get('/caches/outgoing/copy.pdf')
    ?.toString()
    .match(/base64,[^"]+/g);
  expect(images).toEqual([`base64,${btoa('flat data:image/png;base64,ZHJhd2luZw==')}`]);
});

test('a document with no picture says so', async () => {
  await show(<SettingsStack />, { hasPicture: false });
  await buyOnTheWayToTheCopy();
  expect(await screen.findByText(/registered without a picture/, {}, SLOW)).toBeTruthy();
});

test('the lock holds at the start and after half a minute away, until the owner confirms', async () => {
  await changeSettings({ biometricLock: true });
  const listen = jest.spyOn(AppState, 'addEventListener');
  await show(
    <AppLock>
      <Text>Private</Text>
    </AppLock>,
  );
  const tell = (state: AppStateStatus) =>
    act(() => listen.mock.calls.forEach(([, listener]) => listener(state)));
  const now = jest.spyOn(Date, 'now');
  async function leaveFor(ms: number) {
    now.mockReturnValue(1e12);
    await tell('background');
    now.mockReturnValue(1e12 + ms);
    await tell('active');
  }

  nativeModules.NativePresence.confirm.mockRejectedValueOnce(nativeError('cancelled'));
  await press('Unlock');
  expect(screen.queryByText('Private')).toBeNull();
  await press('Unlock');
  await leaveFor(29_000);
  expect(screen.getByText('Private')).toBeTruthy();
  await leaveFor(30_000);
  expect(screen.queryByText('Private')).toBeNull();
  now.mockRestore();
});
