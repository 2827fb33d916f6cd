import { BadgeCheck, LogOut, WifiOff, type LucideIcon } from 'lucide-react';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDesk, useStanding } from '../../hooks/session/useDesk';
import { signOut } from '../../provider/session/sign-in';
import { Brand } from '../ui/Brand';
import { IconButton } from '../ui/Button';
import { LanguageButton } from '../ui/LanguageButton';

export interface Tab {
  name: 'reception' | 'posters' | 'team' | 'settings';
  hash: string;
  icon: LucideIcon;
}

interface DeskFrameProps {
  tabs: Tab[];
  current: Tab;
  connectionLost: boolean;
  children: ReactNode;
}

/** The bar, the tabs and the warnings around each page. The title counts the unopened records. */
export function DeskFrame({ tabs, current, connectionLost, children }: DeskFrameProps): ReactNode {
  const { t } = useTranslation();
  const { business, inbox } = useDesk();
  const standing = useStanding();
  const unread = useSyncExternalStore(
    inbox.subscribe,
    () => inbox.get().entries.filter((entry) => entry.record && !entry.read).length,
  );
  const title = `${unread ? `(${unread}) ` : ''}${t(`tabs.${current.name}`)} · ${business.name}`;
  useEffect(() => {
    const before = document.title;
    document.title = title;
    return () => {
      document.title = before;
    };
  }, [title]);

  return (
    <div className="desk">
      <header className="desk-bar">
        <Brand>
          <div className="desk-name">
            <bdi>{business.name}</bdi>
            <span className="caption">
              {standing === 'open' && <BadgeCheck />}
              {t(`standing.${standing}.title`)}
            </span>
          </div>
        </Brand>
        <LanguageButton />
        <IconButton icon={LogOut} label={t('access.signOut')} onClick={signOut} />
      </header>
      <nav className="desk-tabs">
        {tabs.map(({ name, hash, icon: Icon }) => (
          <a key={name} href={hash} aria-current={name === current.name ? 'page' : undefined}>
            <Icon />
            {t(`tabs.${name}`)}
          </a>
        ))}
      </nav>
      <div className="desk-warning" role="alert">
        {connectionLost && (
          <p className="offline-bar">
            <WifiOff />
            {t('inbox.connectionLost')}
          </p>
        )}
        {standing === 'key_differs' && (
          <p className="offline-bar">{t('standing.key_differs.alarm')}</p>
        )}
      </div>
      <main>{children}</main>
    </div>
  );
}
