import { Ban, Hourglass, ShieldAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDesk, type Standing } from '../../hooks/session/useDesk';
import { RecoveryForm } from '../Key/RecoveryForm';
import { standIns } from '../StandIns/stand-ins';
import { StateView } from '../ui/StateView';

const LOOKS = {
  unverified: { icon: Hourglass, tone: 'warning' },
  suspended: { icon: Ban, tone: 'danger' },
  key_differs: { icon: ShieldAlert, tone: 'danger' },
} as const;

/** In place of the QR code: why this desk can't ask for anything, and what to do. */
export function StandingCard({ standing }: { standing: Exclude<Standing, 'open'> }): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  return (
    <div className="card standing stack">
      <StateView
        {...LOOKS[standing]}
        title={t(`standing.${standing}.title`)}
        text={t(`standing.${standing}.text`)}
      />
      {standing === 'key_differs' && <RecoveryForm desk={desk} />}
      {standing === 'unverified' && standIns.Verify && <standIns.Verify />}
    </div>
  );
}
