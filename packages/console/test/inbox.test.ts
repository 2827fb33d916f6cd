import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import {
  ApiError,
  deskRoutes,
  toInstant,
  type Api,
  type InboxItem,
  type Route,
} from '@identity-check/common';

import { createInbox } from '../src/provider/inbox/inbox';
import { search, searchTextOf } from '../src/provider/inbox/search';

const item = (n: number) =>
  ({
    id: `${n}`,
    sentAt: toInstant(n),
    deleteAt: toInstant(n + 10_000),
    status: 'delivered',
    handled: false,
  }) as InboxItem;

const opened = (
  share: Pick<InboxItem, 'id' | 'sentAt' | 'deleteAt'>,
  givenNames = 'A',
  surname = 'B',
) => ({
  ...share,
  code: 'K7PQ',
  record: { givenNames, surname, level: 'quick' as const },
});

/** An inbox whose calls are answered only when the test says, with what was true when asked. */
function desk(count: number) {
  const world = {
    items: Array.from({ length: count }, (_, n) => item(count - n)),
    now: 0,
    opens: 0,
  };
  const replies: ((error?: Error) => void)[] = [];
  const api = ((
    route: Route,
    input: { query: { cursor?: string; limit: number }; params: { id: string } },
  ) => {
    const page = ({ cursor = '0', limit }: typeof input.query) => ({
      items: world.items.slice(+cursor, +cursor + limit),
      next: +cursor + limit < world.items.length ? `${+cursor + limit}` : null,
    });
    const reply = route === deskRoutes.listInbox ? page(input.query) : item(+input.params.id);
    return new Promise<unknown>((resolve, reject) =>
      replies.push((error) => (error ? reject(error) : resolve(reply))),
    );
  }) as Api;
  const inbox = createInbox({
    api,
    now: () => world.now,
    breathe: () => Promise.resolve(),
    open: (share) => Promise.resolve((world.opens++, opened(share))),
  });
  const answer = (at = 0, error?: Error) => (replies.splice(at, 1)[0]?.(error), settle());
  const answerAll = async () => {
    while (replies.length > 0) await answer();
  };
  const refresh = () => (void inbox.refresh(), answerAll());
  return {
    world,
    inbox,
    answer,
    answerAll,
    refresh,
    ids: () => inbox.get().entries.map(({ id }) => id),
  };
}

void test('the first rows cost the same with 5,000 records, and a push does not wait for the rest', async () => {
  const { world, inbox, answer, answerAll, refresh, ids } = desk(5000);
  void inbox.refresh();
  await answer();
  assert.deepEqual([ids().length, world.opens, inbox.get().complete], [20, 20, false]);
  inbox.hear({ type: 'share', id: '6000', status: 'delivered' });
  await answer(1);
  assert.deepEqual(ids().slice(0, 2), ['6000', '5000']);
  await answerAll();
  assert.deepEqual([ids().length, inbox.get().complete], [5001, true]);
  await refresh();
  assert.equal(world.opens, 5001, 'nothing is decrypted twice');
});

void test('a reply that was on its way undoes neither a revoke nor a mark', async () => {
  const { inbox, answerAll } = desk(2);
  void inbox.refresh();
  inbox.hear({ type: 'share', id: '2', status: 'revoked' });
  inbox.hear({ type: 'handled', id: '1', handled: true });
  await answerAll();
  assert.deepEqual(
    inbox.get().entries.map(({ id, handled }) => [id, handled]),
    [['1', true]],
  );
});

void test('reconnecting catches up on what arrived, left or was marked meanwhile', async () => {
  const { world, inbox, answerAll, refresh } = desk(2);
  await refresh();
  world.items = [item(3), { ...item(1), handled: true }];
  inbox.hear({ type: 'ready' });
  await answerAll();
  assert.deepEqual(
    inbox.get().entries.map(({ id, handled }) => [id, handled]),
    [
      ['3', false],
      ['1', true],
    ],
  );
});

void test('a failed fetch keeps the records, which still vanish at their deletion time', async () => {
  const { world, inbox, answer, refresh, ids } = desk(2);
  await refresh();
  void inbox.refresh();
  await answer(0, new ApiError('unreachable'));
  assert.deepEqual([ids(), inbox.get().failed], [['2', '1'], true]);
  world.now = 10_001;
  inbox.sweep();
  assert.deepEqual(ids(), ['2']);
});

void test('a mark shows at once, and is undone if it is not saved', async () => {
  const { inbox, answer, refresh } = desk(1);
  await refresh();
  const refused = assert.rejects(inbox.setHandled('1', true));
  assert.equal(inbox.get().entries[0]?.handled, true);
  await answer(0, new ApiError('unreachable'));
  await refused;
  assert.equal(inbox.get().entries[0]?.handled, false);
});

void test('search finds a name as staff spell it, or a matching code', () => {
  const finds = (givenNames: string, surname: string, query: string) =>
    search([{ searchText: searchTextOf(opened(item(1), givenNames, surname)) }], query).length ===
    1;
  assert.ok(finds('HELENE', 'LEFEVRE', ' lefèvre  HÉL'));
  assert.ok(finds('Zoë', 'Ñandú', 'nandu zoe'));
  assert.ok(finds('SEAN', 'ONEIL', "O'Neil"));
  assert.ok(finds('JEAN PAUL', 'LE GALL', 'jean-paul legall'));
  assert.ok(finds('JUERGEN', 'MUELLER', 'Müller'));
  assert.ok(finds('A', 'B', 'k7pq'));
  assert.ok(!finds('HELENE', 'LEFEVRE', 'helene martin'));
});
