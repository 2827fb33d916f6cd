import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groundOf, type Tone } from '../../hooks/theme/colors';
import { useTheme } from '../../hooks/theme/useTheme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconShape;
}

/** A message that stays on the screen. */
export function Notice({ text, title, tone = 'accent', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const shape = icon ?? (tone === 'danger' || tone === 'warning' ? CircleAlert : Info);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: groundOf(colors, tone) }]}
    >
      <Icon shape={shape} size={20} tone={tone} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="secondary" bold tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, borderRadius: 10, padding: 12 },
  texts: { flex: 1 },
});
