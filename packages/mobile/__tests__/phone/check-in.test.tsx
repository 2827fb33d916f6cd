import '../support/hermes';

import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { SPECIMEN_HOLDER, SPECIMEN_MRZ } from '@identity-check/common/mrz';

import { App } from '../../src/app/App';
import { showQrCode } from '../support/fakes/camera';
import { nativeError } from '../support/fakes/native-error';
import { nativeModules } from '../support/fakes/native-modules';
import { network } from '../support/fakes/network';
import { followSelfiePrompts, SELFIE } from '../support/live-face';
import { startOutside } from '../support/outside';

const { NativePasskeys, NativePresence, RNBootSplash } = nativeModules;
const PATIENT = { timeout: 60_000 };
const outside = startOutside();

afterAll(outside.stop);

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, PATIENT);
  await fireEventAsync.press(button);
}

async function type(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
}

test('a traveller signs up, registers a passport and checks in, and the desk opens the record', async () => {
  const { port, link } = await outside.call('details');
  network.port = port;
  NativePasskeys.create.mockImplementation(async (json: string) =>
    JSON.stringify(await outside.call('createPasskey', JSON.parse(json))),
  );

  await renderAsync(<App />);
  await press('Create an account');
  expect(RNBootSplash.hide).toHaveBeenCalled();

  await press('Type the lines instead');
  await type('Machine-readable lines', SPECIMEN_MRZ.toLowerCase());
  await press('Continue');
  await screen.findByText('Check your details', {}, PATIENT);
  await press('Continue');
  await followSelfiePrompts();

  await type('Street and number', 'Storgatan 12');
  await type('Postcode', '111 51');
  await type('City', 'Stockholm');
  await press('Save');

  await press('Scan reception QR');
  await screen.findByLabelText('Camera view', {}, PATIENT);
  await act(async () => showQrCode(link));
  await screen.findByText('Verified business', {}, PATIENT);

  NativePresence.confirm.mockRejectedValueOnce(nativeError('cancelled'));
  await press('Send');
  expect(NativePresence.confirm).toHaveBeenCalledWith('Confirm sending to Hôtel des Tilleuls');
  expect(await outside.call('openInbox')).toEqual([]);

  await press('Send');
  await screen.findByText('Reception has received your record.', {}, PATIENT);

  const { givenNames, surname, birthDate, nationality, number } = SPECIMEN_HOLDER;
  expect(await outside.call('openInbox')).toEqual([
    {
      givenNames,
      surname,
      birthDate,
      nationality,
      address: {
        addressLine: 'Storgatan 12',
        postcode: '111 51',
        city: 'Stockholm',
        country: 'SE',
      },
      level: 'quick',
    },
  ]);
  const sent = network.sent.join('\n');
  expect(sent).toContain('wrappedKey');
  for (const secret of [surname, birthDate, number, 'Storgatan', SELFIE.base64]) {
    expect(sent).not.toContain(secret);
  }
}, 300_000);
