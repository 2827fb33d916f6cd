import { Platform } from 'react-native';
import WalletManager, { type WalletError } from 'react-native-wallet-manager';

import { AppError } from '../errors/app-error';
import { PKPASS_TYPE, type Wallet } from './types';

const CANCELLED = ['USER_CANCELLED', 'RESULT_CANCELED'];

export const wallet: Wallet = {
  kinds: [Platform.OS === 'ios' ? 'apple' : 'google'],
  async add(kind, pass) {
    if (!(await WalletManager.canAddPasses())) return { state: 'unavailable' };
    // The library's call for a file reports no outcome, and would leave the secret on disk.
    const adding =
      kind === 'apple'
        ? WalletManager.addPassFromUrl(`data:${PKPASS_TYPE};base64,${pass}`)
        : WalletManager.addPassToGoogleWallet(pass);
    await adding.catch((error: WalletError) => {
      if (error.code === 'PASS_ALREADY_EXISTS') return;
      throw CANCELLED.includes(error.code) ? new AppError('cancelled', error) : error;
    });
    return { state: 'added' };
  },
};
