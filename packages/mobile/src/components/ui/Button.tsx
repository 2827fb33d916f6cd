import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAction } from '../../hooks/feedback/useAction';
import { useTheme } from '../../hooks/theme/useTheme';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { ground: 'fill', tone: 'onFill' },
  secondary: { ground: 'group', tone: 'accent' },
  danger: { ground: 'dangerGround', tone: 'danger' },
  plain: { ground: null, tone: 'accent' },
} as const;

interface Props {
  label: string;
  /** While a returned promise is pending the button spins and ignores taps. A failure is toasted. */
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  disabled?: boolean;
  testID?: string;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'primary', icon, disabled, testID } = props;
  const { colors } = useTheme();
  const { run, busy } = useAction(onPress);
  const { ground, tone } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      testID={testID}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, disabled && styles.off]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon shape={icon} size={20} tone={tone} />
      )}
      <Text bold centered tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  off: { opacity: 0.45 },
});
