import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { businessCommand } from './commands/business';
import { messagesCommand } from './commands/messages';
import { demoCommand, serveCommand } from './commands/serve';
import { trustCommand } from './trust/command';
import { VERSION } from './version';

/** The build puts the pages beside the bundle. */
const webRoot = fileURLToPath(new URL('.', import.meta.url));

await new Command('identity-check')
  .description('Encrypted identity sharing for check-in in France')
  .version(VERSION)
  .addCommand(serveCommand(webRoot))
  .addCommand(demoCommand(webRoot))
  .addCommand(businessCommand())
  .addCommand(messagesCommand())
  .addCommand(trustCommand())
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
