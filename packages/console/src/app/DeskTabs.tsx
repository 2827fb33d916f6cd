import type { Desk } from '@identity-check/common';
import { ConciergeBell, QrCode, Settings, Users } from 'lucide-react';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { DeskFrame, type Tab } from '../components/Shell/DeskFrame';
import { useLiveInbox } from '../hooks/inbox/useLiveInbox';
import { useHash } from '../hooks/platform/useHash';
import { DeskContext } from '../hooks/session/useDesk';
import { PostersPage } from '../pages/desk/posters-page';
import { ReceptionPage } from '../pages/desk/reception-page';
import { SettingsPage } from '../pages/desk/settings-page';
import { TeamPage } from '../pages/desk/team-page';
import type { DeskKey } from '../provider/key/desk-key';

type TabPage = Tab & { Page: ComponentType; ownerOnly?: true };

const RECEPTION: TabPage = {
  name: 'reception',
  hash: '#/',
  icon: ConciergeBell,
  Page: ReceptionPage,
};
const TABS: TabPage[] = [
  RECEPTION,
  { name: 'posters', hash: '#/posters', icon: QrCode, Page: PostersPage },
  { name: 'team', hash: '#/team', icon: Users, Page: TeamPage, ownerOnly: true },
  { name: 'settings', hash: '#/settings', icon: Settings, Page: SettingsPage },
];

interface DeskTabsProps {
  token: string;
  desk: Desk;
  deskKey: DeskKey;
}

/** An open desk. Its inbox stays live whichever tab is on show. */
export function DeskTabs({ token, desk, deskKey }: DeskTabsProps): ReactNode {
  const hash = useHash();
  const { inbox, connectionLost } = useLiveInbox(token, desk.business.id, deskKey.keys);
  const open = useMemo(() => ({ ...desk, key: deskKey, inbox }), [desk, deskKey, inbox]);
  const tabs = TABS.filter((tab) => !tab.ownerOnly || desk.member.role === 'owner');
  const current = tabs.find((tab) => tab.hash === hash) ?? RECEPTION;
  return (
    <DeskContext value={open}>
      <DeskFrame tabs={tabs} current={current} connectionLost={connectionLost}>
        <current.Page />
      </DeskFrame>
    </DeskContext>
  );
}
