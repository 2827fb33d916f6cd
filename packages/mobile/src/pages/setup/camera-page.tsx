import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '../../components/Camera/CameraGate';
import { PageScanner } from '../../components/Setup/PageScanner';
import { SpecimenOffer } from '../../components/Setup/SpecimenOffer';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import type { SetupStep } from '../../hooks/setup/routes';
import type { CapturedPage } from '../../provider/mrz/types';

export function CameraPage({ navigation, route }: SetupStep<'SetupCamera'>): ReactElement {
  const { t } = useTranslation();
  const { kind, level } = route.params;
  // Coming back from the review starts a fresh reading.
  const isFocused = useIsFocused();
  const review = (page: CapturedPage): void =>
    navigation.navigate('SetupReview', { ...page, level });
  return (
    <Screen
      title={t(`setup.kinds.${kind}`)}
      footer={
        <>
          <SpecimenOffer onRead={review} />
          <Button
            kind="plain"
            label={t('setup.type')}
            onPress={() => navigation.replace('SetupTyped')}
          />
        </>
      }
    >
      <CameraGate>
        {(onFailed) => isFocused && <PageScanner kind={kind} onRead={review} onFailed={onFailed} />}
      </CameraGate>
    </Screen>
  );
}
