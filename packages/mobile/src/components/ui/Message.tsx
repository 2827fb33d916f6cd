import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groundOf, type Tone } from '../../hooks/theme/colors';
import { useTheme } from '../../hooks/theme/useTheme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconShape;
  title?: string;
  text?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** A centred icon and words: an empty list, a refusal, a result. */
export function Message({ icon, title, text, tone = 'accent', children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.message}>
      <View style={[styles.disc, { backgroundColor: groundOf(colors, tone) }]}>
        <Icon shape={icon} size={30} tone={tone} />
      </View>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
      )}
      {text !== undefined && (
        <Text role={tone === 'danger' ? 'alert' : undefined} tone="muted" centered>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 10, paddingVertical: 12 },
  disc: {
    alignSelf: 'center',
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
