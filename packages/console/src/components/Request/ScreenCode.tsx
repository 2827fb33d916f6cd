import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QrCode } from '../ui/QrCode';
import { Loading } from '../ui/StateView';

export interface ScreenCodeProps {
  link: string | null;
  failure: unknown;
}

/** The check-in QR code, or the wait for one, in a square that keeps its size. */
export function ScreenCode({ link, failure }: ScreenCodeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="screen-code">
      {link ? <QrCode text={link} label={t('request.qr')} /> : <Loading failure={failure} />}
    </div>
  );
}
