import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { withBoundary } from '../components/ui/Boundary';
import { STACK_OPTIONS, type SharesRoutes } from '../hooks/navigation/routes';
import { ShareDetailPage } from '../pages/shares/share-detail-page';
import { SharesPage } from '../pages/shares/shares-page';

const Stack = createNativeStackNavigator<SharesRoutes>();

export const SharesStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withBoundary}>
    <Stack.Screen name="Shares" component={SharesPage} />
    <Stack.Screen name="ShareDetail" component={ShareDetailPage} />
  </Stack.Navigator>
);
