import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '../../hooks/settings/useAppLock';
import { useTheme } from '../../hooks/theme/useTheme';
import { LockScreen } from './LockScreen';

/** Hides its screens while the biometric lock holds. They stay mounted, so that nothing typed is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { isLocked, isAway, unlock } = useAppLock();
  return (
    <View style={styles.fill}>
      <View style={[styles.fill, isLocked && styles.hidden]}>{children}</View>
      {(isLocked || isAway) && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
          {isLocked && <LockScreen onUnlocked={unlock} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
