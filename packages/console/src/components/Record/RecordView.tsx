import { ShieldX, Timer } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/language/useFormats';
import { fullName } from '../../provider/record/names';
import type { OpenedShare } from '../../provider/record/opened-share';
import { Notice } from '../ui/Notice';
import { StateView } from '../ui/StateView';
import { LevelBadge } from './LevelBadge';
import { RecordFacts } from './RecordFacts';

/** An opened record, or why it is refused. It takes the focus. `children` are its actions. */
export function RecordView({
  share,
  children,
}: {
  share: OpenedShare;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => heading.current?.focus({ preventScroll: true }), []);
  const { record } = share;
  if (!record) {
    return (
      <StateView
        icon={ShieldX}
        tone="danger"
        title={t('record.refused')}
        text={t('record.refusedWhy')}
      />
    );
  }
  return (
    <div className="record stack">
      <div className="record-head">
        <div className="stack tight">
          <h2 ref={heading} tabIndex={-1}>
            <bdi>{fullName(record)}</bdi>
          </h2>
          <p className="muted">
            <LevelBadge level={record.level} />{' '}
            {t('record.sent', { when: formats.dateTime(share.sentAt) })}
          </p>
        </div>
        <p className="record-code">
          <span className="caption">{t('record.code')}</span>{' '}
          <span className="code">{share.code}</span>
        </p>
      </div>
      <div className="actions">{children}</div>
      <RecordFacts record={record} />
      <Notice
        tone={record.level === 'verified' ? 'success' : 'info'}
        title={t(`levels.${record.level}.title`)}
      >
        {t(`levels.${record.level}.meaning`)} {t('levels.reported')}
      </Notice>
      <p className="record-deletion muted">
        <Timer />
        {t('record.deleted', { when: formats.dateTime(share.deleteAt) })}
      </p>
    </div>
  );
}

/** In place of a record that was on show. */
export function RecordGone(): ReactNode {
  const { t } = useTranslation();
  return <StateView icon={Timer} title={t('record.gone')} text={t('record.goneWhy')} />;
}
