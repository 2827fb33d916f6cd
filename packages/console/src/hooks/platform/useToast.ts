import { errorText } from '../../provider/language/error-text';
import { createCell } from '../../provider/storage/observable';
import { useObserved } from './useObserved';

export interface Toast {
  tone: 'success' | 'danger';
  text: string;
}

const SHOWN_MS = { success: 2500, danger: 7000 };

const current = createCell<Toast | null>(null);

/** Shows a short message in place of the last one. */
export function showToast(text: string, tone: Toast['tone'] = 'success'): void {
  const toast = { tone, text };
  current.set(toast);
  setTimeout(() => current.get() === toast && current.set(null), SHOWN_MS[tone]);
}

export const showError = (error: unknown): void => showToast(errorText(error), 'danger');

export const useToast = (): Toast | null => useObserved(current);
