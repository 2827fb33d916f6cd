import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardProvider } from '../components/ui/Keyboard';
import { OfflineBar } from '../components/ui/OfflineBar';
import { Toasts } from '../components/ui/Toasts';
import { useDirectionProps } from '../hooks/language/useDirectionProps';
import { useTheme } from '../hooks/theme/useTheme';
import { clock } from '../provider/clock/clock';
import { startLanguages } from '../provider/language/i18n';
import { DEFAULT_SETTINGS, settingsCell } from '../provider/settings/settings';
// Loaded now, so that a link that arrives before sign-in is kept.
import '../provider/links/incoming-links';
import { followDevice } from './query-client';
import { SessionGate } from './SessionGate';

async function start() {
  const settings = await settingsCell.load().catch(() => DEFAULT_SETTINGS);
  clock.restore(settings.clockOffsetMs);
  await startLanguages(settings.language);
}

function Frame() {
  const { colors, isDark } = useTheme();
  const direction = useDirectionProps();
  return (
    <View {...direction} style={[direction.style, { flex: 1, backgroundColor: colors.page }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
        <OfflineBar />
        <SessionGate />
      </SafeAreaView>
      <Toasts />
    </View>
  );
}

export function App(): ReactElement {
  const [started, setStarted] = useState(false);
  useEffect(() => void start().then(() => setStarted(true)), []);
  useEffect(() => followDevice(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>{started && <Frame />}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
