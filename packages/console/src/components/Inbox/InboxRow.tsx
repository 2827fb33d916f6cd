import { localDay } from '@identity-check/common';
import { Check, ShieldX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/language/useFormats';
import type { InboxEntry } from '../../provider/inbox/entries';
import { fullName } from '../../provider/record/names';
import { LevelBadge } from '../Record/LevelBadge';
import { Badge } from '../ui/Badge';

interface InboxRowProps {
  entry: InboxEntry;
  today: string;
  selected: boolean;
  onOpen: () => void;
}

function Progress({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation();
  if (entry.handled) return <Badge icon={Check}>{t('inbox.handled')}</Badge>;
  return !entry.read && <Badge tone="info">{t('inbox.new')}</Badge>;
}

/** The code, the name and the level. The other fields stay hidden until the record is opened. */
export function InboxRow({ entry, today, selected, onOpen }: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { record, sentAt } = entry;
  const sentToday = localDay(Date.parse(sentAt)) === today;
  return (
    <button
      type="button"
      className="inbox-row"
      aria-current={selected}
      data-handled={entry.handled}
      onClick={onOpen}
    >
      <span className="code">{entry.code}</span>
      <span className="inbox-row-text">
        <bdi>{record ? fullName(record) : t('record.refused')}</bdi>
        <span className="inbox-row-marks">
          {record ? (
            <>
              <LevelBadge level={record.level} />
              <Progress entry={entry} />
            </>
          ) : (
            <Badge tone="danger" icon={ShieldX}>
              {t('inbox.doNotUse')}
            </Badge>
          )}
          <time className="caption" dateTime={sentAt}>
            {sentToday ? formats.time(sentAt) : formats.shortDay(sentAt)}
          </time>
        </span>
      </span>
    </button>
  );
}
