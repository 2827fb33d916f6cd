import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { withBoundary } from '../components/ui/Boundary';
import { STACK_OPTIONS } from '../hooks/navigation/routes';
import type { SettingsRoutes } from '../hooks/settings/routes';
import { useIsPlus } from '../hooks/subscription/useEntitlement';
import { AlertsPage } from '../pages/alerts/alerts-page';
import { CopyPage } from '../pages/copy/copy-page';
import { DocumentsPage } from '../pages/documents/documents-page';
import { ContactPage } from '../pages/help/contact-page';
import { HelpPage } from '../pages/help/help-page';
import { ReceiptsPage } from '../pages/settings/receipts-page';
import { SettingsPage } from '../pages/settings/settings-page';
import { SubscriptionPage } from '../pages/subscription/subscription-page';

const Stack = createNativeStackNavigator<SettingsRoutes>();

// The paywall stands in a paid screen's place, so that a purchase leads straight to the screen.
const PaidCopy = () => (useIsPlus() ? <CopyPage /> : <SubscriptionPage />);
const PaidAlerts = () => (useIsPlus() ? <AlertsPage /> : <SubscriptionPage />);

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withBoundary}>
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="Documents" component={DocumentsPage} />
      <Stack.Screen name="Copy" component={PaidCopy} />
      <Stack.Screen name="Alerts" component={PaidAlerts} />
      <Stack.Screen name="Receipts" component={ReceiptsPage} />
      <Stack.Screen name="Help" component={HelpPage} />
      <Stack.Screen name="Contact" component={ContactPage} />
    </Stack.Navigator>
  );
}
