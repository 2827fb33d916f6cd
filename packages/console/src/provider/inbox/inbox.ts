import {
  deskRoutes,
  isFinal,
  isTransient,
  MAX_PAGE_SIZE,
  shareRoutes,
  toInstant,
  type Api,
  type SealedShare,
  type ServerEvent,
} from '@identity-check/common';

import type { OpenedShare } from '../record/opened-share';
import { createCell, type Observable } from '../storage/observable';
import { createEntries, type InboxEntry } from './entries';

/** A screenful, so that the first rows take as long with 5,000 records as with 50. */
const FIRST_PAGE_SIZE = 20;
/** Few enough that a pushed record or a keystroke never waits long behind them. */
const BATCH_SIZE = 25;

export interface InboxState {
  entries: InboxEntry[];
  /** Whether every page has been fetched at least once. */
  complete: boolean;
  /** Whether the last fetch failed, so that `entries` may be out of date. */
  failed: boolean;
}

export interface Inbox extends Observable<InboxState> {
  /** Fetches everything again, and decrypts what is new. Never rejects. */
  refresh(): Promise<void>;
  hear(event: ServerEvent): void;
  /** Forgets the records whose deletion time has come. */
  sweep(): void;
  /** Tells the traveller that staff opened the record. */
  markRead(id: string): Promise<void>;
  /** Shows at once. If the server refuses, it is undone and the promise rejects. */
  setHandled(id: string, handled: boolean): Promise<void>;
  /** Stops a refresh in progress. */
  halt(): void;
}

interface InboxOptions {
  api: Api;
  now: () => number;
  /** Resolves once the browser has had a turn at input, pushes and painting. */
  breathe: () => Promise<void>;
  open: (share: SealedShare) => Promise<OpenedShare>;
}

/** A business's live records, decrypted and held in memory only. */
export function createInbox({ api, now, breathe, open }: InboxOptions): Inbox {
  const entries = createEntries(open);
  const state = createCell<InboxState>({ entries: [], complete: false, failed: false });
  let latestWalk = 0;

  const publish = (change?: Partial<InboxState>) =>
    state.set({ ...state.get(), ...change, entries: entries.list(now()) });

  /** Gives way to a later walk, but only after showing a batch of what it has fetched. */
  async function walk(startedAt: number) {
    const listed = new Set<string>();
    let cursor: string | undefined;
    do {
      const askedAt = entries.moment();
      const limit = cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE;
      const { items, next } = await api(deskRoutes.listInbox, { query: { cursor, limit } });
      for (let at = 0; at < items.length; at += BATCH_SIZE) {
        await Promise.all(
          items.slice(at, at + BATCH_SIZE).map((one) => entries.take(one, askedAt)),
        );
        if (latestWalk !== startedAt) return publish();
        if (cursor) await breathe();
      }
      publish();
      await breathe();
      items.forEach((item) => listed.add(item.id));
      cursor = next ?? undefined;
    } while (cursor);
    entries.keepOnly(listed, startedAt);
    publish({ complete: true, failed: false });
  }

  const refresh = () =>
    walk((latestWalk = entries.moment())).catch(() => publish({ failed: true }));

  async function fetchOne(id: string) {
    const askedAt = entries.moment();
    await entries.take(await api(deskRoutes.getInboxItem, { params: { id } }), askedAt);
    publish();
  }

  function mark(id: string, marks: Parameters<typeof entries.mark>[1]) {
    entries.mark(id, marks);
    publish();
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    refresh,
    hear(event) {
      if (event.type === 'ready') void refresh();
      if (event.type === 'handled') mark(event.id, { handled: event.handled });
      if (event.type !== 'share') return;
      if (isFinal(event.status)) {
        entries.drop(event.id);
        return publish();
      }
      if (event.status === 'read') mark(event.id, { read: true });
      if (entries.has(event.id)) return;
      fetchOne(event.id).catch((error: unknown) => isTransient(error) && publish({ failed: true }));
    },
    sweep() {
      const instant = toInstant(now());
      if (state.get().entries.some((entry) => entry.deleteAt <= instant)) publish();
    },
    async markRead(id) {
      const { status } = await api(shareRoutes.markRead, { params: { id } });
      this.hear({ type: 'share', id, status });
    },
    async setHandled(id, handled) {
      mark(id, { handled });
      await api(deskRoutes.setHandled, { params: { id }, body: { handled } }).catch(
        (error: unknown) => {
          mark(id, { handled: !handled });
          throw error;
        },
      );
    },
    halt() {
      latestWalk = 0;
    },
  };
}
