import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { Colors } from '../../hooks/theme/colors';
import { useTheme } from '../../hooks/theme/useTheme';

export const cardStyle = (colors: Colors): ViewStyle => ({
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: 10,
  padding: 14,
  gap: 10,
});

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...rest} style={[cardStyle(colors), style]} />;
}
