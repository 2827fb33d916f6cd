import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import NfcManager from 'react-native-nfc-manager';

import { ApiError, routes, toBase64 } from '@identity-check/common';
import { mrzAccessKey, SPECIMEN_HOLDER, SPECIMEN_MRZ, writeMrz } from '@identity-check/common/mrz';
import { simulateChip, testDocument, testRoots } from '@identity-check/common/simulated-chip';

import { VerifiedSteps } from '../../src/components/Chip/VerifiedSteps';
import { FaceCheck } from '../../src/components/Face/FaceCheck';
import { publicApi } from '../../src/provider/api/api';
import { READ_TIMEOUT_MS } from '../../src/provider/chip/read-attempt';
import { startLanguages } from '../../src/provider/language/i18n';
import { nativeModules } from '../support/fakes/native-modules';
import { until } from '../support/live-face';

jest.mock('../../src/provider/api/api', () => ({ publicApi: jest.fn() }));
jest.mock('../../src/components/Face/FaceCheck', () => ({ FaceCheck: jest.fn(() => null) }));

const Stack = createNativeStackNavigator();
const portrait = new Uint8Array(2000).fill(0xff).with(1, 0xd8);
const genuine = testDocument({ mrz: SPECIMEN_MRZ, portrait });
const [onDone, onUseQuick] = [jest.fn(), jest.fn()];

/** Core NFC, as the library's own JavaScript calls it. */
const radio = {
  start: jest.fn((answer) => answer()),
  requestTechnology: jest.fn(),
  sendCommandAPDUBytes: jest.fn(),
  setAlertMessage: jest.fn((_message, answer) => answer()),
  cancelTechnologyRequest: jest.fn((answer) => answer()),
};
Object.assign(nativeModules.NfcManager, radio);

function presentChip(files = genuine, commandsLeft = Infinity) {
  const chip = simulateChip({ files, accessKey: mrzAccessKey(SPECIMEN_MRZ) });
  radio.requestTechnology.mockImplementation((_kinds, _options, answer) => answer(null, 'IsoDep'));
  radio.sendCommandAPDUBytes.mockImplementation(async (command, answer) => {
    if (commandsLeft-- <= 0) return answer('NFCError:100');
    const reply = [...(await chip(Uint8Array.from(command)))];
    answer(null, reply.slice(0, -2), ...reply.slice(-2));
  });
}

const pause = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const see = (text: RegExp) => until(() => screen.queryByText(text), pause);
const faceStep = async () => {
  await see(/Take a selfie/);
  return jest.mocked(FaceCheck).mock.lastCall![0];
};
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function startReading(mrz = SPECIMEN_MRZ) {
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Chip">
          {() => <VerifiedSteps mrz={mrz} photo={null} onDone={onDone} onUseQuick={onUseQuick} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await see(/Lay your phone/);
  await press('Read the chip');
}

beforeAll(() => startLanguages('en'));
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  radio.requestTechnology.mockReset();
  jest.mocked(publicApi).mockResolvedValue({ roots: testRoots(['SE']).map(toBase64) });
});
afterEach(() => jest.useRealTimers());

test("a genuine chip and a matching face give the chip's values, not the printed ones", async () => {
  presentChip();
  await startReading(writeMrz({ ...SPECIMEN_HOLDER, surname: 'MISREAD' }));
  const { chipPhoto, onPassed } = await faceStep();
  expect([...chipPhoto.bytes]).toEqual([...portrait]);
  expect(onDone).not.toHaveBeenCalled();
  expect(jest.mocked(publicApi).mock.calls).toEqual([[routes.trustRoots]]);
  expect(radio.setAlertMessage.mock.lastCall?.[0]).toMatch(/100%/);
  expect(radio.cancelTechnologyRequest).toHaveBeenCalledTimes(1);

  const selfie = { base64: '', width: 1, height: 1 };
  onPassed({ score: 0.9, selfie });
  expect(onDone).toHaveBeenCalledWith({
    ...SPECIMEN_HOLDER,
    level: 'verified',
    chipAuthResult: 'valid',
    faceScore: 0.9,
    photo: null,
    selfie,
  });
});

test('a card moved mid-read saves nothing, and can be read again', async () => {
  presentChip(genuine, 15);
  await startReading();
  await see(/Contact with the chip was lost/);
  expect(onDone).not.toHaveBeenCalled();
  presentChip();
  await press('Try again');
  await faceStep();
});

test('after 30 seconds the radio is freed, and a card is sought the other way', async () => {
  await startReading(writeMrz({ ...SPECIMEN_HOLDER, kind: 'id_card', issuingCountry: 'FRA' }));
  await act(() => pause(READ_TIMEOUT_MS - 1));
  expect(radio.cancelTechnologyRequest).not.toHaveBeenCalled();
  await see(/not read within 30 seconds/);
  expect(radio.cancelTechnologyRequest).toHaveBeenCalledTimes(1);

  await press('Try again');
  await press('Cancel');
  await see(/Lay your phone on the card/);
  const polling = radio.requestTechnology.mock.calls.map(([, options]) => options.pacePolling);
  expect(polling).toEqual([true, false]);
  await press('Use Quick instead');
  expect(onUseQuick).toHaveBeenCalled();
});

test("closing the system's sheet is no failure", async () => {
  radio.requestTechnology.mockImplementation((_kinds, _options, answer) => answer('NFCError:200'));
  await startReading();
  await see(/Lay your phone/);
  expect(radio.requestTechnology).toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('leaving the screen frees the radio', async () => {
  await startReading();
  screen.unmount();
  await pause(0);
  expect(radio.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('with NFC off, the way to the settings is offered', async () => {
  jest.spyOn(NfcManager, 'isEnabled').mockResolvedValueOnce(false);
  await startReading();
  await see(/NFC is off/);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect(radio.requestTechnology).not.toHaveBeenCalled();
});

test('an altered chip gives an invalid draft, with nothing from the chip', async () => {
  const forged = testDocument({
    mrz: writeMrz({ ...SPECIMEN_HOLDER, surname: 'FORGED' }),
    portrait,
  });
  presentChip({ ...genuine, dg1: forged.dg1 });
  await startReading();
  await see(/failed its security check/);
  await press('Continue');
  expect(onDone).toHaveBeenCalledWith(
    expect.objectContaining({ ...SPECIMEN_HOLDER, level: 'quick', chipAuthResult: 'invalid' }),
  );
  expect(FaceCheck).not.toHaveBeenCalled();
});

test('a country whose root we lack is offered Quick', async () => {
  jest.mocked(publicApi).mockResolvedValue({ roots: [] });
  presentChip();
  await startReading();
  await see(/does not mean that your document is fake/);
  await press('Use Quick instead');
  expect(onUseQuick).toHaveBeenCalled();
  expect(onDone).not.toHaveBeenCalled();
});

test('when the roots cannot be downloaded, the chip need not be read again', async () => {
  jest.mocked(publicApi).mockRejectedValueOnce(new ApiError('unreachable', 'offline'));
  presentChip();
  await startReading();
  await see(/can’t be reached/);
  await press('Try again');
  await faceStep();
  expect(radio.requestTechnology).toHaveBeenCalledTimes(1);
});
