import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groundOf, type Tone } from '../../hooks/theme/colors';
import { useTheme } from '../../hooks/theme/useTheme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

export function Badge({ label, tone = 'accent', icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: groundOf(colors, tone) }]}>
      {icon && <Icon shape={icon} size={14} tone={tone} />}
      <Text variant="caption" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 4,
    borderRadius: 12,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
