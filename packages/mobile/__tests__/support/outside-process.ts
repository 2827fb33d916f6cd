// Everything beyond the phone's JavaScript, in a process of its own on Node's own crypto: the real
// server with an in-memory database, a hotel's desk, and the platform's passkey authenticator.
import axios from 'axios';

import {
  createApiClient,
  fromBase64,
  openShare,
  routes,
  type PasskeyOptions,
} from '@identity-check/common';
import { createSoftwarePasskeys, demoRoutes } from '@identity-check/common/demo';

import { startDemo } from '../../../server/src/demo/start-demo';

async function open() {
  const server = await startDemo({ env: { PORT: '0', LOG_LEVEL: 'warn' } });
  const http = axios.create({ baseURL: `http://127.0.0.1:${server.port}`, proxy: false });
  const api = createApiClient({ http });
  const { items } = await api(demoRoutes.directory);
  const hotel = items.find(({ kind }) => kind === 'verified')!;
  const desk = await api(demoRoutes.openDesk, { params: { id: hotel.id } });
  const deskApi = createApiClient({ http, token: () => desk.token });
  const passkeys = createSoftwarePasskeys({ origin: `http://localhost:${server.port}` });

  return {
    details: async () => ({ port: server.port, link: hotel.link }),
    createPasskey: (options: PasskeyOptions) => passkeys.create(options),
    async openInbox() {
      const inbox = await deskApi(routes.listInbox, { query: {} });
      return Promise.all(inbox.items.map((item) => openShare(item, fromBase64(desk.privateKey))));
    },
  };
}

export type Outside = Awaited<ReturnType<typeof open>>;

const opening = open();
process.on('disconnect', () => process.exit());
process.on('message', async ([name, input]: [keyof Outside, PasskeyOptions]) => {
  process.send!(await (await opening)[name](input));
});
