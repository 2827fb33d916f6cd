import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { watchCamera } from '../../provider/scanner/camera';
import { Notice } from '../ui/Notice';

/** The camera's picture. It reports each QR code in view, and says so if there is no camera. */
export function CameraView({ onText }: { onText: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const video = useRef<HTMLVideoElement>(null);
  const [failure, setFailure] = useState<'denied' | 'missing' | null>(null);
  const report = useEffectEvent(onText);
  useEffect(() => {
    const watch = new AbortController();
    watchCamera(video.current as HTMLVideoElement, watch.signal, (text) => report(text)).catch(
      ({ name }: Error) => {
        if (!watch.signal.aborted) setFailure(name === 'NotAllowedError' ? 'denied' : 'missing');
      },
    );
    return () => watch.abort();
  }, []);
  return failure ? (
    <Notice>{t(`scan.camera.${failure}`)}</Notice>
  ) : (
    <div className="viewfinder">
      <video ref={video} aria-label={t('scan.camera.label')} muted playsInline />
    </div>
  );
}
