import type { StoredRequest } from '@identity-check/common';
import { Plus, Printer, QrCode, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StandingCard } from '../../components/Business/StandingCard';
import { DeskPoliceForm } from '../../components/Police/DeskPoliceForm';
import { NewPosterDialog } from '../../components/Poster/NewPosterDialog';
import { posterReference, PosterSheet } from '../../components/Poster/PosterSheet';
import { TermsSummary } from '../../components/Request/TermsSummary';
import { SectionPage } from '../../components/Shell/SectionPage';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Fetched } from '../../components/ui/Fetched';
import { PrintPreview } from '../../components/ui/PrintPreview';
import { StateView } from '../../components/ui/StateView';
import { useFormats } from '../../hooks/language/useFormats';
import { usePosters } from '../../hooks/request/usePosters';
import { useStanding } from '../../hooks/session/useDesk';

type Task = { to: 'create' } | { to: 'print' | 'withdraw'; poster: StoredRequest };

function PosterRow({ poster, onTask }: { poster: StoredRequest; onTask: (task: Task) => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const standing = useStanding();
  return (
    <li className="spread">
      <div className="stack tight">
        <h2>{t('posters.name', { reference: posterReference(poster) })}</h2>
        <p className="muted">{t('posters.until', { day: formats.day(poster.expiresAt) })}</p>
        <TermsSummary terms={poster} />
      </div>
      <div className="actions">
        <Button
          icon={Printer}
          disabled={standing !== 'open'}
          onClick={() => onTask({ to: 'print', poster })}
        >
          {t('common.print')}
        </Button>
        <Button icon={Trash2} onClick={() => onTask({ to: 'withdraw', poster })}>
          {t('posters.withdraw')}
        </Button>
      </div>
    </li>
  );
}

export function PostersPage(): ReactNode {
  const { t } = useTranslation();
  const standing = useStanding();
  const posters = usePosters();
  const [task, setTask] = useState<Task | null>(null);
  const close = () => setTask(null);
  return (
    <SectionPage
      title={t('tabs.posters')}
      intro={t('posters.intro')}
      action={
        standing === 'open' && (
          <Button variant="primary" icon={Plus} onClick={() => setTask({ to: 'create' })}>
            {t('posters.new')}
          </Button>
        )
      }
    >
      {standing !== 'open' && <StandingCard standing={standing} />}
      <div className="card">
        <Fetched query={posters.list}>
          {(list) =>
            list.length === 0 ? (
              <StateView icon={QrCode} title={t('posters.empty')} text={t('posters.emptyNext')} />
            ) : (
              <ul className="rows">
                {list.map((poster) => (
                  <PosterRow key={poster.id} poster={poster} onTask={setTask} />
                ))}
              </ul>
            )
          }
        </Fetched>
      </div>
      <DeskPoliceForm />
      {task?.to === 'create' && (
        <NewPosterDialog onCreated={(poster) => setTask({ to: 'print', poster })} onClose={close} />
      )}
      {task?.to === 'print' && (
        <PrintPreview
          title={t('posters.name', { reference: posterReference(task.poster) })}
          note={t('posters.printNote')}
          onClose={close}
        >
          <PosterSheet poster={task.poster} />
        </PrintPreview>
      )}
      {task?.to === 'withdraw' && (
        <ConfirmDialog
          title={t('posters.withdrawTitle', { reference: posterReference(task.poster) })}
          text={t('posters.withdrawText')}
          confirmLabel={t('posters.withdraw')}
          action={() => posters.withdraw(task.poster.id)}
          onClose={close}
        />
      )}
    </SectionPage>
  );
}
