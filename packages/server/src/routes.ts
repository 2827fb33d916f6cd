import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { askerRoutes } from './asks/asker-routes';
import { passRoutes } from './asks/pass-routes';
import { askedRoutes } from './asks/traveller-routes';
import { authRoutes } from './auth/routes';
import { businessRoutes } from './desk/business-routes';
import { inboxRoutes } from './desk/inbox-routes';
import { requestRoutes } from './desk/requests';
import { staffRoutes } from './desk/staff-routes';
import { directoryRoutes } from './directory/routes';
import type { Register } from './http/register';
import { receiptRoutes } from './mail/routes';
import type { Services } from './services';
import { shareRoutes } from './shares/routes';
import { trustRoutes } from './trust/routes';

const SUBJECTS = [
  authRoutes,
  accountRoutes,
  receiptRoutes,
  alertRoutes,
  directoryRoutes,
  trustRoutes,
  shareRoutes,
  askedRoutes,
  askerRoutes,
  passRoutes,
  businessRoutes,
  staffRoutes,
  requestRoutes,
  inboxRoutes,
];

export function registerRoutes(services: Services, on: Register): void {
  for (const subject of SUBJECTS) subject(services, on);
}
