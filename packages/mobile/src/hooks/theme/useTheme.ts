import { useColorScheme } from 'react-native';

import { useSetting } from '../settings/useSetting';
import { DARK, LIGHT, type Colors } from './colors';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const system = useColorScheme();
  const chosen = useSetting('theme');
  const isDark = (chosen === 'system' ? system : chosen) === 'dark';
  return { colors: isDark ? DARK : LIGHT, isDark };
}
