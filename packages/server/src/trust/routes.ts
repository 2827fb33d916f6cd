import { routes } from '@identity-check/common';

import type { Register } from '../http/register';
import type { Services } from '../services';
import { listRoots } from './store';

export function trustRoutes({ db }: Services, on: Register): void {
  on(routes.trustRoots, async () => ({ roots: (await listRoots(db)).map(({ der }) => der) }));
}
