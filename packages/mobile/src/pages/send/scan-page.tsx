import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Scanner } from '../../components/Scan/Scanner';
import { Screen } from '../../components/ui/Screen';
import { useScreens } from '../../hooks/navigation/routes';

export function ScanPage(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const scanned = useRef(false);
  const onCode = (link: string) => {
    if (scanned.current) return;
    scanned.current = true;
    screens.replace('Consent', { link });
  };
  return (
    <Screen title={t('home.scan')}>
      <Scanner onCode={onCode} />
    </Screen>
  );
}
