import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export const Tappable = ({ style, role = 'button', ...rest }: Props): ReactElement => (
  <Pressable
    role={role}
    {...rest}
    style={({ pressed }) => [{ minHeight: 44, minWidth: 44, opacity: pressed ? 0.6 : 1 }, style]}
  />
);
