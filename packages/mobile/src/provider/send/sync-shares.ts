import {
  HISTORY_MS,
  MAX_PAGE_SIZE,
  routes,
  type Api,
  type ShareSummary,
} from '@identity-check/common';

import type { Cell } from '../storage/cell';
import { withNews, type LocalShare } from './local-share';

async function fetchAll(api: Api): Promise<Map<string, ShareSummary>> {
  const found = new Map<string, ShareSummary>();
  let cursor: string | undefined;
  do {
    const page = await api(routes.listShares, { query: { cursor, limit: MAX_PAGE_SIZE } });
    for (const item of page.items) found.set(item.id, item);
    cursor = page.next ?? undefined;
  } while (cursor);
  return found;
}

const fromAnotherPhone = (summary: ShareSummary): LocalShare => ({
  ...summary,
  problem: null,
  revokeQueued: false,
  upload: null,
  level: null,
  code: null,
  childIds: [],
});

/**
 * Brings the phone's list in line with the server's. What the server no longer lists goes from the
 * phone too, 30 days on, unless it still waits to go out.
 */
export async function syncShares(api: Api, shares: Cell<LocalShare[]>, now: number): Promise<void> {
  const listed = await fetchAll(api);
  await shares.update((all) => {
    const merged = all.flatMap((share): LocalShare[] => {
      const summary = listed.get(share.id);
      listed.delete(share.id);
      if (summary) return [withNews(share, summary.status)];
      const waits = share.upload !== null || share.revokeQueued;
      if (!waits && Date.parse(share.sentAt) + HISTORY_MS < now) return [];
      return [share.problem === 'unconfirmed' ? { ...share, problem: 'too_late' } : share];
    });
    return [...merged, ...[...listed.values()].map(fromAnotherPhone)].sort(
      (a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt),
    );
  });
}
