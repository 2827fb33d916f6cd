import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '@identity-check/common';

import { useFaceCheck } from '../../hooks/face/useFaceCheck';
import type { FaceMatch } from '../../provider/face/face-check';
import type { ChipPhoto } from '../../provider/face/types';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { LiveSelfie } from './LiveSelfie';

interface Props {
  chipPhoto: ChipPhoto;
  onPassed: (match: FaceMatch) => void;
  onUseQuick: () => void;
}

/** The body of the screen that compares a live selfie with a chip's photo, lock included. */
export function FaceCheck({ chipPhoto, onPassed, onUseQuick }: Props): ReactElement {
  const { t } = useTranslation();
  const { state, submitSelfie, retry } = useFaceCheck(chipPhoto, onPassed);
  const quickLabel = t('face.useQuick');
  const quickButton = <Button kind="secondary" label={quickLabel} onPress={onUseQuick} />;
  const retryButton = <Button label={t('common.retry')} onPress={retry} />;

  switch (state.stage) {
    case 'preparing':
      return <Spinner label={t('face.working')} />;
    case 'selfie':
      return (
        <LiveSelfie
          onCaptured={submitSelfie}
          onUnavailable={onUseQuick}
          unavailableLabel={quickLabel}
        />
      );
    case 'comparing':
    case 'passed':
      return <Spinner label={t('face.comparing')} />;
    case 'mismatch':
      return (
        <Message icon={ScanFace} tone="danger" text={t('face.mismatch')}>
          <Text centered>{t('face.attemptsLeft', { number: state.attemptsLeft })}</Text>
          {retryButton}
          {quickButton}
        </Message>
      );
    case 'locked': {
      const count = Math.ceil(state.lockMs / MINUTE_MS);
      return (
        <Message icon={Lock} tone="danger" text={t('face.locked', { count })}>
          {quickButton}
        </Message>
      );
    }
    case 'unreadable':
    case 'failed':
      return (
        <Message icon={ScanFace} tone="danger" text={t(`face.${state.stage}`)}>
          {state.stage === 'failed' && retryButton}
          {quickButton}
        </Message>
      );
  }
}
