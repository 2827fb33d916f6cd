import { useSyncExternalStore } from 'react';

import { DEFAULT_SETTINGS, settingsCell, type Settings } from '../../provider/settings/settings';

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useSyncExternalStore(
    settingsCell.subscribe,
    () => (settingsCell.peek() ?? DEFAULT_SETTINGS)[name],
  );
