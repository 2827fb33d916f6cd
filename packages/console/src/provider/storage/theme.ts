import * as z from 'zod';

import { createPreference } from './preference';

export const THEMES = ['system', 'light', 'dark'] as const;

export const theme = createPreference('theme', z.enum(THEMES), 'system');

/** Keeps the page's colours in step with the chosen theme. */
export function startTheme(): void {
  const apply = () => {
    document.documentElement.dataset.theme = theme.get();
  };
  apply();
  theme.subscribe(apply);
}
