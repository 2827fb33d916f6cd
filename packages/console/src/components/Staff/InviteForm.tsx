import { deskRoutes } from '@identity-check/common';
import { useMutation } from '@tanstack/react-query';
import { UserPlus } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/language/useFormats';
import { useSchemaForm } from '../../hooks/platform/useSchemaForm';
import { useStaff, type Invitation } from '../../hooks/staff/useStaff';
import { writeInvitationLink } from '../../provider/session/invitation-link';
import { Button } from '../ui/Button';
import { CopyButton } from '../ui/CopyButton';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/Field';
import { ErrorNotice, Notice } from '../ui/Notice';
import { QrCode } from '../ui/QrCode';

function InvitationDialog({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const link = writeInvitationLink(invitation.token);
  return (
    <Dialog title={t('team.invitationFor', { name: invitation.label })} onClose={onClose}>
      <p className="muted">
        {t('team.invitationHow', { when: formats.dateTime(invitation.expiresAt) })}
      </p>
      <div className="invitation-code">
        <QrCode text={link} label={t('team.invitationQr')} />
      </div>
      <div className="inline-form">
        <TextField label={t('team.link')} readOnly value={link} />
        <CopyButton what={t('team.link')} text={link} />
      </div>
      <Notice>{t('team.needsCode')}</Notice>
    </Dialog>
  );
}

export function InviteForm(): ReactNode {
  const { t } = useTranslation();
  const staff = useStaff();
  const element = useRef<HTMLFormElement>(null);
  const invite = useMutation({
    mutationFn: staff.invite,
    onSuccess: () => element.current?.reset(),
  });
  const form = useSchemaForm(deskRoutes.invite.body, ({ label }) => invite.mutate(label));
  return (
    <section className="card stack">
      <h2>{t('team.inviteTitle')}</h2>
      <form ref={element} className="inline-form" {...form.props}>
        <TextField
          {...form.field('label')}
          label={t('team.label')}
          hint={t('team.labelHint')}
          autoComplete="off"
        />
        <Button type="submit" variant="primary" icon={UserPlus} busy={invite.isPending}>
          {t('team.invite')}
        </Button>
      </form>
      <ErrorNotice error={invite.error} />
      {invite.data && <InvitationDialog invitation={invite.data} onClose={invite.reset} />}
    </section>
  );
}
