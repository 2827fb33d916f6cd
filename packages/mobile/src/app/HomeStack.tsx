import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { withBoundary } from '../components/ui/Boundary';
import { STACK_OPTIONS, type HomeRoutes } from '../hooks/navigation/routes';
import { HomePage } from '../pages/home/home-page';
import { MyQrPage } from '../pages/my-qr/my-qr-page';
import { ProofPage } from '../pages/proof/proof-page';
import { ShareDetailPage } from '../pages/shares/share-detail-page';
import { WalletPage } from '../pages/wallet/wallet-page';

const Stack = createNativeStackNavigator<HomeRoutes>();

export const HomeStack = (): ReactElement => (
  <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withBoundary}>
    <Stack.Screen name="Home" component={HomePage} />
    <Stack.Screen name="MyQr" component={MyQrPage} />
    <Stack.Screen name="Proof" component={ProofPage} />
    <Stack.Screen name="Wallet" component={WalletPage} />
    <Stack.Screen name="ShareDetail" component={ShareDetailPage} />
  </Stack.Navigator>
);
