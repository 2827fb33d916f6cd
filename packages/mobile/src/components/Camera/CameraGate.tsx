import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { cameraPermission } from '../../provider/permissions/camera-permission';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Spinner } from '../ui/Spinner';
import type { CameraFailure } from './qr-camera-props';

interface Props {
  /** The camera view. It calls `onFailed` if the camera does not start after all. */
  children: (onFailed: (reason: CameraFailure) => void) => ReactNode;
  /** The way on with no camera, shown under the explanation. */
  fallback?: ReactNode;
}

/** Asks for the camera, and says how to allow it if it is refused. */
export function CameraGate({ children, fallback }: Props): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<CameraFailure | 'granted' | null>(null);
  const ask = () =>
    cameraPermission.request(t('permissions.camera')).then(setState, () => setState('unavailable'));
  const askOnOpening = useEffectEvent(ask);
  useEffect(() => void askOnOpening(), []);

  if (state === null) return <Spinner />;
  if (state === 'granted') return children(setState);
  const { openSettings } = cameraPermission;
  return (
    <Message
      icon={CameraOff}
      tone="warning"
      text={t(state === 'denied' ? 'camera.denied' : 'camera.unavailable')}
    >
      {state === 'denied' && openSettings && (
        <Button label={t('camera.openSettings')} onPress={openSettings} />
      )}
      <Button kind="secondary" label={t('common.retry')} onPress={ask} />
      {fallback}
    </Message>
  );
}
