import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useTheme } from '../../hooks/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

function Pill({ text, failed }: { text?: string; failed?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      style={[styles.pill, { backgroundColor: failed ? colors.dangerFill : colors.fill }]}
    >
      <Icon shape={failed ? CircleAlert : CircleCheck} size={20} tone="onFill" />
      <Text variant="secondary" tone="onFill">
        {text}
      </Text>
    </View>
  );
}

const PILLS: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Pill text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Pill text={text1} failed />,
};

export const Toasts = (): ReactElement => (
  <Toast config={PILLS} topOffset={useSafeAreaInsets().top + 56} />
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    gap: 8,
    borderRadius: 24,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
