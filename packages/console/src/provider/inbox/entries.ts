import { toInstant, type InboxItem, type SealedShare } from '@identity-check/common';

import type { OpenedShare } from '../record/opened-share';
import { searchTextOf } from './search';

export interface InboxEntry extends OpenedShare {
  /** Whether any desk has opened it. */
  read: boolean;
  handled: boolean;
  searchText: string;
}

type Marks = Partial<Pick<InboxEntry, 'read' | 'handled'>>;

/** The live records. A reply that was on its way when news came never undoes that news. */
export interface Entries {
  /** A point in time, to be taken before asking the server. */
  moment(): number;
  has(id: string): boolean;
  /** Takes in what the server said in answer to a call made at `askedAt`. */
  take(item: InboxItem, askedAt: number): Promise<void>;
  mark(id: string, marks: Marks): void;
  /** Forgets a record for good. */
  drop(id: string): void;
  /** Forgets what was here before `askedAt` and is not among `listed`. */
  keepOnly(listed: Set<string>, askedAt: number): void;
  /** Newest first, having forgotten those whose time is up at `now`. */
  list(now: number): InboxEntry[];
}

export function createEntries(open: (share: SealedShare) => Promise<OpenedShare>): Entries {
  const held = new Map<string, { entry: InboxEntry; takenAt: number }>();
  const news = new Map<string, { marks: Marks; at: number }>();
  const dropped = new Set<string>();
  let ticks = 0;

  return {
    moment: () => ++ticks,
    has: (id) => held.has(id),
    async take(item, askedAt) {
      const known = held.get(item.id)?.entry;
      const opened = known?.record ? known : await open(item);
      if (dropped.has(item.id)) return;
      const latest = news.get(item.id);
      const entry = {
        ...opened,
        searchText: known?.record ? known.searchText : searchTextOf(opened),
        read: item.status === 'read',
        handled: item.handled,
        ...(latest && latest.at > askedAt && latest.marks),
      };
      held.set(item.id, { entry, takenAt: ++ticks });
    },
    mark(id, marks) {
      news.set(id, { marks: { ...news.get(id)?.marks, ...marks }, at: ++ticks });
      const known = held.get(id);
      if (known) known.entry = { ...known.entry, ...marks };
    },
    drop(id) {
      dropped.add(id);
      held.delete(id);
      news.delete(id);
    },
    keepOnly(listed, askedAt) {
      for (const [id, { takenAt }] of held) {
        if (takenAt < askedAt && !listed.has(id)) held.delete(id);
      }
    },
    list(now) {
      const instant = toInstant(now);
      for (const [id, { entry }] of held) if (entry.deleteAt <= instant) held.delete(id);
      return Array.from(held.values(), ({ entry }) => entry).sort((a, b) =>
        a.sentAt === b.sentAt ? 0 : a.sentAt < b.sentAt ? 1 : -1,
      );
    },
  };
}
