import { LogOut } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessCard } from '../../components/Business/BusinessCard';
import { KeyCard } from '../../components/Key/KeyCard';
import { SectionPage } from '../../components/Shell/SectionPage';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useObserved } from '../../hooks/platform/useObserved';
import { useDesk } from '../../hooks/session/useDesk';
import { forgetKeys } from '../../provider/key/browser-vault';
import { signOut } from '../../provider/session/sign-in';
import { theme, THEMES } from '../../provider/storage/theme';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { business } = useDesk();
  const chosenTheme = useObserved(theme);
  const [leaving, setLeaving] = useState(false);
  return (
    <SectionPage title={t('tabs.settings')}>
      <BusinessCard />
      <KeyCard />
      <section className="card stack">
        <h2>{t('device.title')}</h2>
        <fieldset>
          <legend>{t('device.theme')}</legend>
          <div className="segments">
            {THEMES.map((name) => (
              <button
                key={name}
                type="button"
                aria-pressed={name === chosenTheme}
                onClick={() => theme.set(name)}
              >
                {t(`device.themes.${name}`)}
              </button>
            ))}
          </div>
        </fieldset>
        <div className="spread">
          <p className="muted">{t('device.forgetWhen')}</p>
          <Button icon={LogOut} onClick={() => setLeaving(true)}>
            {t('device.forget')}
          </Button>
        </div>
      </section>
      {leaving && (
        <ConfirmDialog
          title={t('device.forget')}
          text={t('device.forgetText')}
          confirmLabel={t('device.forget')}
          action={() => forgetKeys(business.id).then(signOut)}
          onClose={() => setLeaving(false)}
        />
      )}
    </SectionPage>
  );
}
