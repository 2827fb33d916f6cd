import { toInstant } from '@identity-check/common';
import { Command, InvalidArgumentError } from 'commander';

import { printable } from './printable';
import { withDatabase } from './with-database';

function count(text: string) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number from 1.');
  return Number(text);
}

const printMessages = ({ limit }: { limit: number }) =>
  withDatabase(
    async ({ db }) => {
      const messages = await db
        .selectFrom('messages')
        .selectAll()
        .orderBy('created_at', 'desc')
        .limit(limit)
        .execute();
      if (messages.length === 0) console.error('No messages.');
      for (const { created_at, email, message } of messages.reverse()) {
        const lines = message.split(/\r?\n/).map((line) => `  ${printable(line)}`);
        console.log([`${toInstant(created_at)} ${printable(email)}`, ...lines, ''].join('\n'));
      }
    },
    { create: false },
  );

export const messagesCommand = (): Command =>
  new Command('messages')
    .description("print the latest messages from the app's contact form")
    .option('--limit <count>', 'how many', count, 50)
    .action(printMessages);
