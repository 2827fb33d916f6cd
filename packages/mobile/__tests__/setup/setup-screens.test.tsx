import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { request } from 'react-native-permissions';
import { Camera } from 'react-native-vision-camera';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { SPECIMEN_HOLDER, SPECIMEN_MRZ, writeMrz } from '@identity-check/common/mrz';

import { SetupStack } from '../../src/app/SetupStack';
import { AccountContext } from '../../src/hooks/account/useAccount';
import { openAccount, type Account } from '../../src/provider/account/account';
import { documentsSlot } from '../../src/provider/documents/documents';
import { startLanguages } from '../../src/provider/language/i18n';
import { files } from '../support/fakes/files';
import { sendFrame, undisposed } from '../support/fakes/frame-output';
import { nativeModules } from '../support/fakes/native-modules';
import { followSelfiePrompts, SELFIE, until } from '../support/live-face';

const Root = createNativeStackNavigator();
const PAGE = Buffer.from('the photo page');
const OLD_FRENCH_CARD = writeMrz({
  ...SPECIMEN_HOLDER,
  kind: 'id_card',
  issuingCountry: 'FRA',
  number: '150675100123',
  expiry: null,
});
const Tabs = () => <Text>The tabs</Text>;
const Profile = () => <Text>The profile</Text>;
let account: Account;

const pause = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const see = (text: string | RegExp) => until(() => screen.queryByText(text), pause);
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const stored = () => account.cell(documentsSlot).load();

async function press(name: string | RegExp, role = 'button') {
  await until(() => screen.queryByRole(role, { name }), pause);
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function typeLines(mrz: string) {
  await press('Type the lines instead');
  type('Machine-readable lines', mrz);
  await press('Continue');
}

/** Films a page until `result` shows. ML Kit gives each line in two pieces, and in any order. */
async function film(mrz: string, result: string | RegExp) {
  const lines = mrz.split('\n').flatMap((line, row) =>
    [line.slice(0, 20), line.slice(20)].map((lineText, half) => ({
      lineText,
      lineFrame: {
        boundingCenterX: 140 + 200 * half,
        boundingCenterY: 270 + 22 * row - half,
        width: 200,
        height: 12,
        x: 0,
        y: 0,
      },
    })),
  );
  jest.mocked(PhotoRecognizer).mockImplementation(async ({ uri }) => {
    expect(files.get(uri)).toEqual(PAGE);
    return { blocks: lines.reverse().map((line) => ({ lines: [line] })) } as never;
  });
  await until(
    () => screen.queryByText(result),
    async () => {
      sendFrame(PAGE);
      await pause(110);
    },
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00Z') });
  jest.mocked(request).mockResolvedValue('granted');
  nativeModules.NfcManager.isSupported.mockImplementation(
    (_: string, done: (...answer: unknown[]) => void) => done(null, true),
  );
  await startLanguages('en');
  account = await openAccount({
    token: 'token',
    user: {
      id: crypto.randomUUID(),
      locale: 'en',
      email: null,
      emailConfirmed: false,
      createdAt: '',
    },
    passkey: { id: '', rpId: '', publicKey: '' },
  });
  render(
    <AccountContext value={account}>
      <QueryClientProvider client={new QueryClient()}>
        <NavigationContainer>
          <Root.Navigator initialRouteName="Setup">
            <Root.Screen name="Tabs" component={Tabs} />
            <Root.Screen name="Setup" component={SetupStack} />
            <Root.Screen name="Profile" component={Profile} />
          </Root.Navigator>
        </NavigationContainer>
      </QueryClientProvider>
    </AccountContext>,
  );
});

test('the camera reads a passport, which is stored with its page, a corrected name and a selfie', async () => {
  await press('Scan with the camera');
  await film(SPECIMEN_MRZ.replace('880423', '88O4Z3'), 'Check your details');
  type('Given names', '  Ingrid  Måja ');
  await press('Continue');
  await followSelfiePrompts(pause);
  await see('The profile');

  const [document] = await stored();
  expect(document).toMatchObject({ ...SPECIMEN_HOLDER, givenNames: 'Ingrid Måja', level: 'quick' });
  expect(await account.pictures.load(document!.photoRef!)).toEqual({
    base64: PAGE.toString('base64'),
    width: 450,
    height: 317,
  });
  expect((await account.pictures.load(document!.selfieRef!))?.base64).toBe(SELFIE.base64);
  expect([...files.keys()].filter((path) => path.startsWith('/caches'))).toEqual([]);
  expect(undisposed.size).toBe(0);
});

test('the torch is offered once the camera runs, and a visa is named', async () => {
  await press('Scan with the camera');
  await film(`V${SPECIMEN_MRZ.slice(1)}`, /This is a visa/);
  expect(screen.UNSAFE_getByType(Camera).props.torchMode).toBeUndefined();
  act(() => screen.UNSAFE_getByType(Camera).props.onStarted());
  await press('Torch', 'switch');
  expect(screen.UNSAFE_getByType(Camera).props.torchMode).toBe('on');
});

test('with the camera denied, Verified gives way to typed lines and no selfie', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  await press(/Verified/, 'radio');
  expect(screen.queryByText('Type the lines instead')).toBeNull();
  await press('Scan with the camera');
  await see('Open settings');
  await typeLines(SPECIMEN_MRZ.toLowerCase());
  await press('Continue');
  await press('Continue without a selfie');
  await see('The profile');
  expect(await stored()).toMatchObject([
    { ...SPECIMEN_HOLDER, level: 'quick', photoRef: null, selfieRef: null },
  ]);
});

test('a typing mistake is named with its field, and the text stays', async () => {
  const typo = SPECIMEN_MRZ.replace('880423', '880424');
  await typeLines(typo);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Date of birth: the check digit/);
  expect(screen.getByLabelText('Machine-readable lines')).toHaveDisplayValue(typo);
});

test('the old French card asks for its expiry, and is stored with a warning if that is past', async () => {
  jest.mocked(request).mockResolvedValue('unavailable');
  await typeLines(OLD_FRENCH_CARD);
  await press('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
  type('Expiry date', '05/06/2026');
  expect(screen.getByRole('alert')).toHaveTextContent(/two ways/);
  type('Expiry date', '25/06/2026');
  await see(/This document has expired/);
  await press('Continue');
  await press('Continue without a selfie');
  await see('The profile');
  expect(await stored()).toMatchObject([{ kind: 'id_card', expiry: '2026-06-25' }]);
});

test('a failed save is shown, and can be tried again with the same selfie', async () => {
  jest.spyOn(account.pictures, 'save').mockRejectedValueOnce(new Error('The disk is full'));
  await typeLines(SPECIMEN_MRZ);
  await press('Continue');
  await followSelfiePrompts(pause);
  await see(/Something went wrong/);
  expect(await stored()).toEqual([]);
  await press('Try again');
  await see('The profile');
  expect(await stored()).toMatchObject([{ selfieRef: expect.any(String) }]);
});
