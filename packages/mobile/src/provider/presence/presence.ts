import NativePresence from '../../specs/NativePresence';
import { AppError } from '../errors/app-error';
import type { Presence } from './types';

/** The system words its own buttons, and explains a failed attempt or a lock-out itself. */
export const presence: Presence = {
  async confirm({ title }) {
    if (!(await NativePresence.isAvailable())) throw new AppError('no_lock');
    await NativePresence.confirm(title).catch((error: unknown) => {
      throw new AppError('cancelled', error);
    });
  },
};
