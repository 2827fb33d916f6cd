import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { AppLock } from '../components/Lock/AppLock';
import { Boundary } from '../components/ui/Boundary';
import { AccountContext } from '../hooks/account/useAccount';
import { useOpenAccount } from '../hooks/account/useOpenAccount';
import { useLanguage } from '../hooks/language/useLanguage';
import { useTheme } from '../hooks/theme/useTheme';
import { StorageFailurePage } from '../pages/welcome/storage-failure-page';
import { WelcomePage } from '../pages/welcome/welcome-page';
import type { Account } from '../provider/account/account';
import { hideSplash } from '../provider/splash/splash';
import { createQueryClient } from './query-client';
import { RootStack } from './RootStack';

function SignedIn({ account }: { account: Account }) {
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>
        <BottomSheetModalProvider>
          <NavigationContainer
            direction={useLanguage().direction}
            documentTitle={{ enabled: false }}
            theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
          >
            <Boundary>
              <AppLock>
                <RootStack />
              </AppLock>
            </Boundary>
          </NavigationContainer>
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

/** Shows the signed-in app, Welcome, or why the stored session could not be read. */
export function SessionGate(): ReactElement | null {
  const { opening, retry } = useOpenAccount();
  const isKnown = opening !== null;
  useEffect(() => {
    if (isKnown) void hideSplash();
  }, [isKnown]);
  if (!opening) return null;
  if ('account' in opening && opening.account) {
    return <SignedIn key={opening.account.session.token} account={opening.account} />;
  }
  return (
    <BottomSheetModalProvider>
      {'error' in opening ? (
        <StorageFailurePage error={opening.error} onRetry={retry} />
      ) : (
        <WelcomePage />
      )}
    </BottomSheetModalProvider>
  );
}
