import * as z from 'zod';

import { LANGUAGE_TAGS } from '../language/languages';
import { backings } from '../storage/backings';
import { createCell, defineSlot } from '../storage/cell';

const settingsSchema = z.object({
  /** Null follows the phone. */
  language: z.enum(LANGUAGE_TAGS).nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  biometricLock: z.boolean(),
  clockOffsetMs: z.number(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  theme: 'system',
  biometricLock: false,
  clockOffsetMs: 0,
};

/** Not encrypted, so that the app can speak the user's language even when the key is out of reach. */
export const settingsCell = createCell(
  backings.values,
  backings.exclusive,
  defineSlot('settings', settingsSchema, DEFAULT_SETTINGS),
);

export const changeSettings = (changes: Partial<Settings>): Promise<Settings> =>
  settingsCell.update((settings) => ({ ...settings, ...changes }));
