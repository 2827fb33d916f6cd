import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmOwner } from '../../hooks/account/useConfirmOwner';
import { useLanguage } from '../../hooks/language/useLanguage';
import { useSetting } from '../../hooks/settings/useSetting';
import { LANGUAGES } from '../../provider/language/languages';
import { changeSettings } from '../../provider/settings/settings';
import { LanguageSheet } from '../Language/LanguageSheet';
import { Group } from '../ui/Group';
import { ChoiceRow, Row, SwitchRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

const THEMES = ['system', 'light', 'dark'] as const;

/** The settings of this device: language, theme and lock. */
export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const theme = useSetting('theme');
  const isLockOn = useSetting('biometricLock');
  const confirmOwner = useConfirmOwner();
  const [sheet, setSheet] = useState<'language' | 'theme' | null>(null);
  const close = () => setSheet(null);

  // Asked both ways, so that the lock is neither set where it can't be opened nor lifted by a stranger.
  async function setLock(biometricLock: boolean) {
    await confirmOwner(t('settings.confirm'));
    await changeSettings({ biometricLock });
  }

  return (
    <Group title={t('settings.app')}>
      <Row
        icon={Languages}
        title={t('common.language')}
        detail={LANGUAGES.find(({ tag }) => tag === language)?.name}
        onPress={() => setSheet('language')}
      />
      <Row
        icon={SunMoon}
        title={t('settings.theme')}
        detail={t(`settings.themes.${theme}`)}
        onPress={() => setSheet('theme')}
      />
      <SwitchRow icon={Lock} title={t('settings.lock')} on={isLockOn} onChange={setLock} />
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'theme' && (
        <Sheet title={t('settings.theme')} onClose={close}>
          {THEMES.map((choice) => (
            <ChoiceRow
              key={choice}
              title={t(`settings.themes.${choice}`)}
              chosen={choice === theme}
              onPress={() => changeSettings({ theme: choice }).then(close)}
            />
          ))}
        </Sheet>
      )}
    </Group>
  );
}
