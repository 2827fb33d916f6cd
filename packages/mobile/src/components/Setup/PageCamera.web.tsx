import type { ReactNode } from 'react';

import { readBrowserFrame } from '../../provider/mrz/browser-frame';
import { WebCameraView } from '../Camera/WebCameraView';
import type { PageCameraProps } from './types';

export function PageCamera({ ratio, onFrame, ...camera }: PageCameraProps): ReactNode {
  return (
    <WebCameraView
      {...camera}
      facing="back"
      onFrame={async (video) => onFrame(await readBrowserFrame(video, ratio))}
    />
  );
}
