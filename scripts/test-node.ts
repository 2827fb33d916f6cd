// Runs every package's node:test files. Node 20 takes no glob, and would also run the helpers.
import { join } from 'node:path';

import { filesUnder } from './files';
import { ROOT, runNode } from './run.js';

const tests = ['common', 'server', 'console', 'mobile']
  .flatMap((workspace) => filesUnder(join(ROOT, 'packages', workspace, 'test')))
  .filter((file) => file.endsWith('.test.ts'));

await runNode(['--import', 'tsx', '--test', '--test-reporter=spec', ...tests]);
