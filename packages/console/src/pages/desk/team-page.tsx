import { Mail, UserRound, type LucideIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionPage } from '../../components/Shell/SectionPage';
import { InviteForm } from '../../components/Staff/InviteForm';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Fetched } from '../../components/ui/Fetched';
import { useFormats } from '../../hooks/language/useFormats';
import { useStaff } from '../../hooks/staff/useStaff';

interface Removal {
  kind: 'member' | 'invitation';
  id: string;
  name: string;
}

function Row(props: { icon: LucideIcon; name: string; detail: string; children: ReactNode }) {
  const { icon: Icon, name, detail, children } = props;
  return (
    <li className="person">
      <span className="emblem info">
        <Icon />
      </span>
      <div>
        <strong>{name}</strong>
        <p className="muted">{detail}</p>
      </div>
      {children}
    </li>
  );
}

export function TeamPage(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const staff = useStaff();
  const [removal, setRemoval] = useState<Removal | null>(null);
  const removeButton = (target: Removal) => (
    <Button onClick={() => setRemoval(target)}>{t(`team.${target.kind}.remove`)}</Button>
  );
  return (
    <SectionPage title={t('tabs.team')} intro={t('team.intro')}>
      <div className="card">
        <Fetched query={staff.list}>
          {({ members, invitations }) => (
            <ul className="rows">
              {members.map(({ id, role, label, createdAt }) => (
                <Row
                  key={id}
                  icon={UserRound}
                  name={role === 'owner' ? t('team.owner') : label}
                  detail={t('team.since', { day: formats.day(createdAt) })}
                >
                  {role === 'staff' && removeButton({ kind: 'member', id, name: label })}
                </Row>
              ))}
              {invitations.map(({ id, label, expiresAt }) => (
                <Row
                  key={id}
                  icon={Mail}
                  name={label}
                  detail={t('team.invited', { when: formats.dateTime(expiresAt) })}
                >
                  {removeButton({ kind: 'invitation', id, name: label })}
                </Row>
              ))}
            </ul>
          )}
        </Fetched>
      </div>
      <InviteForm />
      {removal && (
        <ConfirmDialog
          title={t(`team.${removal.kind}.title`, { name: removal.name })}
          text={t(`team.${removal.kind}.text`)}
          confirmLabel={t(`team.${removal.kind}.remove`)}
          action={() => staff.remove(removal.id)}
          onClose={() => setRemoval(null)}
        />
      )}
    </SectionPage>
  );
}
