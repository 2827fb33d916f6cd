import { accountRoutes } from './accounts';
import { askRoutes } from './asks';
import { deskRoutes } from './desk';
import { directoryRoutes } from './directory';
import { shareRoutes } from './shares';

export * from './accounts';
export * from './asks';
export * from './desk';
export * from './directory';
export * from './errors';
export * from './events';
export * from './route';
export * from './shares';

export const routes = {
  ...accountRoutes,
  ...directoryRoutes,
  ...shareRoutes,
  ...askRoutes,
  ...deskRoutes,
};
