import type { ReactNode } from 'react';

import { useFullScreen } from '../../hooks/platform/useFullScreen';
import { useDesk } from '../../hooks/session/useDesk';
import { Bilingual } from '../ui/Bilingual';
import { Dialog } from '../ui/Dialog';
import { ScreenCode, type ScreenCodeProps } from './ScreenCode';

/** For a screen that faces the guests: the code, and no record. */
export function FullScreenCode({
  onClose,
  ...code
}: ScreenCodeProps & { onClose: () => void }): ReactNode {
  const { business } = useDesk();
  useFullScreen();
  return (
    <Dialog title={business.name} size="full" onClose={onClose}>
      <div className="kiosk">
        <ScreenCode {...code} />
        <div className="stack">
          <h3>
            <Bilingual text="poster.headline" />
          </h3>
          <p>
            <Bilingual text="poster.promise" />
          </p>
        </div>
      </div>
    </Dialog>
  );
}
