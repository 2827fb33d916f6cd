import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '../../hooks/platform/useOnline';
import { useTheme } from '../../hooks/theme/useTheme';
import { Text } from './Text';

export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return useOnline() ? null : (
    <View role="status" style={{ backgroundColor: colors.dangerFill, padding: 4 }}>
      <Text variant="caption" tone="onFill" bold centered>
        {t('common.offline')}
      </Text>
    </View>
  );
}
