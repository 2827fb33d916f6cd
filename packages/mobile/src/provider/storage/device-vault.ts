import { backings } from './backings';
import { createVault } from './vault';

export const vault = createVault(backings);
