import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { ChipRadio } from './types';

/** Android's defaults give up on a chip that is busy with a key agreement. */
const ANDROID_PATIENCE_MS = 5000;

export const chipRadio: ChipRadio = {
  isSupported: () => NfcManager.isSupported(),
  isEnabled: () => NfcManager.isEnabled(),

  async openSettings() {
    await NfcManager.goToNfcSetting();
  },

  async connect({ prompt, pacePolling }) {
    const options = {
      alertMessage: prompt,
      pacePolling, // Read by our patch of the library.
      isReaderModeEnabled: true,
      readerModeDelay: ANDROID_PATIENCE_MS,
      readerModeFlags:
        NfcAdapter.FLAG_READER_NFC_A |
        NfcAdapter.FLAG_READER_NFC_B |
        NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
    };
    await NfcManager.start();
    try {
      await NfcManager.requestTechnology(NfcTech.IsoDep, options);
    } catch (error) {
      if (error instanceof NfcError.UserCancel) return null;
      throw error;
    }
    if (Platform.OS === 'android') await NfcManager.setTimeout(ANDROID_PATIENCE_MS);
    return async (command) =>
      Uint8Array.from(await NfcManager.isoDepHandler.transceive([...command]));
  },

  showProgress(message) {
    // This rejects once the sheet has closed, which the read itself reports.
    NfcManager.setAlertMessage(message).catch(() => undefined);
  },

  disconnect: () => NfcManager.cancelTechnologyRequest(),
};
