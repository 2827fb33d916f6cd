import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { withBoundary } from '../components/ui/Boundary';
import { STACK_OPTIONS } from '../hooks/navigation/routes';
import type { SetupRoutes } from '../hooks/setup/routes';
import { CameraPage } from '../pages/setup/camera-page';
import { ChipPage } from '../pages/setup/chip-page';
import { ChoicePage } from '../pages/setup/choice-page';
import { ReviewPage } from '../pages/setup/review-page';
import { SelfiePage } from '../pages/setup/selfie-page';
import { TypedPage } from '../pages/setup/typed-page';

const Stack = createNativeStackNavigator<SetupRoutes>();

/** Document Setup: the choice, the MRZ, its review, then the selfie or the chip. */
export function SetupStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={withBoundary}>
      <Stack.Screen name="SetupChoice" component={ChoicePage} />
      <Stack.Screen name="SetupCamera" component={CameraPage} />
      <Stack.Screen name="SetupTyped" component={TypedPage} />
      <Stack.Screen name="SetupReview" component={ReviewPage} />
      <Stack.Screen name="SetupSelfie" component={SelfiePage} />
      <Stack.Screen name="SetupChip" component={ChipPage} />
    </Stack.Navigator>
  );
}
