import assert from 'node:assert/strict';

import { openDesk, signUp } from '../packages/server/test/support/actors';
import { start } from '../packages/server/test/support/harness';
import { listen } from '../packages/server/test/support/socket';
import { inboxOf } from './audit';
import { createPhone, scanCode, until } from './phone';

const SENDS = 20;

/** Sends and revokes on one instance reach a desk on the other, by pushes alone. */
export async function twoInstances(databaseUrl: string): Promise<string> {
  const env = { DATABASE_URL: databaseUrl };
  const [one, other] = await Promise.all([start(env), start(env)]);
  const phone = createPhone((await signUp(one)).api);
  const desk = await openDesk(other);
  const request = await scanCode(desk);
  const socket = await listen(other, desk.token);
  const inbox = inboxOf(desk);
  const shown = (id: string) => {
    socket.events.splice(0).forEach((event) => inbox.hear(event));
    return inbox.get().entries.find((entry) => entry.id === id);
  };

  for (let sent = 0; sent < SENDS; sent++) {
    const id = await phone.send(request);
    await until(() => Boolean(shown(id)));
    assert.equal(shown(id)?.record?.surname, phone.consented.get(id));
    await phone.revoke(id);
    await until(() => !shown(id));
  }
  await phone.drained();
  await Promise.all([one.close(), other.close()]);
  return `two instances: ${SENDS} shown, then revoked`;
}
