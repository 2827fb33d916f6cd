import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { problemOf } from '../errors/app-error';
import { haptics } from '../haptics/haptics';
import { i18n } from '../language/i18n';

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  haptics(type);
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 6000 : 2500 });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Words any error as a toast. A prompt that the user cancelled needs none. */
export function showError(error: unknown): void {
  const problem = problemOf(error);
  if (problem === 'unexpected') console.error(error);
  if (problem !== 'cancelled') showToast(i18n.t(`errors.${problem}`), 'error');
}
