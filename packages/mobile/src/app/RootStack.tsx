import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useState, type ReactElement } from 'react';

import { withBoundary } from '../components/ui/Boundary';
import { useAlertWatcher } from '../hooks/alerts/useAlertWatcher';
import { useAskWatcher } from '../hooks/asks/useAskWatcher';
import { useDocuments } from '../hooks/documents/useDocuments';
import { STACK_OPTIONS, type RootRoutes } from '../hooks/navigation/routes';
import { useIncomingLink } from '../hooks/send/useIncomingLink';
import { useServerSync } from '../hooks/send/useServerSync';
import { ProfilePage } from '../pages/profile/profile-page';
import { ConsentPage } from '../pages/send/consent-page';
import { ScanPage } from '../pages/send/scan-page';
import { SubscriptionPage } from '../pages/subscription/subscription-page';
import { SetupStack } from './SetupStack';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

function Sending() {
  const isLive = useServerSync();
  useAskWatcher(isLive);
  useIncomingLink();
  return null;
}

function Alerting() {
  useAlertWatcher();
  return null;
}

export function RootStack(): ReactElement {
  const { primary } = useDocuments();
  const [first] = useState<keyof RootRoutes>(primary ? 'Tabs' : 'Setup');
  return (
    <>
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={STACK_OPTIONS}
        screenLayout={withBoundary}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Setup" component={SetupStack} />
        <Stack.Screen name="Profile" component={ProfilePage} />
        <Stack.Screen name="Scan" component={ScanPage} />
        <Stack.Screen name="Consent" component={ConsentPage} />
        <Stack.Screen name="Subscription" component={SubscriptionPage} />
      </Stack.Navigator>
      <Sending />
      <Suspense>
        <Alerting />
      </Suspense>
    </>
  );
}
