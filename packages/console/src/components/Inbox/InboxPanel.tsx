import { CheckCheck, Inbox, Search, SearchX } from 'lucide-react';
import { useEffect, useMemo, useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxState } from '../../provider/inbox/inbox';
import { search } from '../../provider/inbox/search';
import { Spinner } from '../ui/Spinner';
import { Loading, StateView } from '../ui/StateView';
import { InboxList } from './InboxList';

interface InboxPanelProps {
  state: InboxState;
  query: string;
  onQuery: (query: string) => void;
  selectedId: string | null;
  onOpen: (id: string) => void;
}

function Nothing({ state }: { state: InboxState }) {
  const { t } = useTranslation();
  if (!state.complete) return <Loading />;
  return state.entries.length === 0 ? (
    <StateView icon={Inbox} title={t('inbox.empty')} text={t('inbox.emptyNext')} />
  ) : (
    <StateView icon={SearchX} title={t('inbox.noMatch')} text={t('inbox.noMatchNext')} />
  );
}

/** The records, with a search by name or code that never leaves the browser. */
export function InboxPanel({
  state,
  query,
  onQuery,
  selectedId,
  onOpen,
}: InboxPanelProps): ReactNode {
  const { t } = useTranslation();
  const panel = useRef<HTMLElement>(null);
  const input = useRef<HTMLInputElement>(null);
  const [onlyToDo, setOnlyToDo] = useState(false);
  const toDo = useMemo(() => state.entries.filter((entry) => !entry.handled), [state.entries]);
  const listed = onlyToDo && !query ? toDo : state.entries;
  const found = useMemo(() => search(listed, query), [listed, query]);

  useEffect(() => {
    const focusSearch = (event: globalThis.KeyboardEvent) => {
      if (event.key !== '/' || event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      input.current?.focus();
    };
    addEventListener('keydown', focusSearch);
    return () => removeEventListener('keydown', focusSearch);
  }, []);

  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'Enter' && found[0]) onOpen(found[0].id);
    if (event.key !== 'ArrowDown') return;
    event.preventDefault();
    panel.current?.querySelector<HTMLElement>('.inbox-row')?.focus();
  };

  return (
    <section ref={panel} className="card inbox" aria-label={t('inbox.title')}>
      <div className="inbox-head">
        <div className="search">
          {state.complete ? <Search /> : <Spinner />}
          <input
            ref={input}
            type="search"
            aria-label={t('inbox.search')}
            placeholder={t('inbox.search')}
            autoComplete="off"
            spellCheck={false}
            value={query}
            onChange={(event) => onQuery(event.target.value)}
            onKeyDown={onKeyDown}
          />
        </div>
        <div className="segments">
          <button type="button" aria-pressed={!onlyToDo} onClick={() => setOnlyToDo(false)}>
            {t('inbox.all', { total: state.entries.length })}
          </button>
          <button type="button" aria-pressed={onlyToDo} onClick={() => setOnlyToDo(true)}>
            <span aria-live="polite">{t('inbox.toDo', { total: toDo.length })}</span>
          </button>
        </div>
      </div>
      {found.length > 0 ? (
        <InboxList key={query} entries={found} selectedId={selectedId} onOpen={onOpen} />
      ) : listed === toDo && state.complete && state.entries.length > 0 ? (
        <StateView icon={CheckCheck} tone="success" title={t('inbox.allHandled')} />
      ) : (
        <Nothing state={state} />
      )}
    </section>
  );
}
