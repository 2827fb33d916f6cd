import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme';
import { Text } from './Text';

export function Spinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flexGrow: 1, justifyContent: 'center', gap: 12, padding: 24 }}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={label ?? t('common.loading')}
      />
      {label !== undefined && (
        <Text tone="muted" centered>
          {label}
        </Text>
      )}
    </View>
  );
}
