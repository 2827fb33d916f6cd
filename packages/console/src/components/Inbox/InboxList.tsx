import { localDay, MINUTE_MS } from '@identity-check/common';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/platform/useNow';
import type { InboxEntry } from '../../provider/inbox/entries';
import { InboxRow } from './InboxRow';

const ROW_PIXELS = 68;
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface InboxListProps {
  entries: InboxEntry[];
  selectedId: string | null;
  onOpen: (id: string) => void;
}

/** Draws only the rows in view. The arrow keys move between them. */
export function InboxList({ entries, selectedId, onOpen }: InboxListProps): ReactNode {
  const { t } = useTranslation();
  const today = localDay(useNow(MINUTE_MS));
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useVirtualizer({
    count: entries.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => entries[index]?.id ?? index, [entries]),
    estimateSize: () => ROW_PIXELS,
    overscan: 6,
  });

  const move = (event: KeyboardEvent, from: number) => {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    scroller.current?.querySelector<HTMLElement>(`[data-index="${from + step}"] button`)?.focus();
  };

  return (
    <div ref={scroller} className="inbox-scroller">
      <ul aria-label={t('inbox.title')} style={{ blockSize: rows.getTotalSize() }}>
        {rows.getVirtualItems().map(({ index, key, start }) => {
          const entry = entries[index] as InboxEntry;
          return (
            <li
              key={key}
              ref={rows.measureElement}
              data-index={index}
              aria-posinset={index + 1}
              aria-setsize={entries.length}
              style={{ insetBlockStart: start }}
              onKeyDown={(event) => move(event, index)}
            >
              <InboxRow
                entry={entry}
                today={today}
                selected={entry.id === selectedId}
                onOpen={() => onOpen(entry.id)}
              />
            </li>
          );
        })}
      </ul>
    </div>
  );
}
