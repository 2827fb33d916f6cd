import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from './types';

const FEEDBACK = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = (kind) => trigger(FEEDBACK[kind]);
