import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme';
import { Message } from '../ui/Message';

/** How far the read has come. Without `percent`, the chip has not been found yet. */
export function ReadProgress({ percent }: { percent?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = percent === undefined ? t('chip.waiting') : t('chip.reading', { percent });
  return (
    <Message icon={Nfc} text={text}>
      <View
        accessible
        role="progressbar"
        aria-label={t('chip.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent ?? 0}
        style={[styles.track, { backgroundColor: colors.mutedGround }]}
      >
        <View style={{ width: `${percent ?? 0}%`, backgroundColor: colors.accent }} />
      </View>
    </Message>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 10, borderRadius: 5, overflow: 'hidden' },
});
