import * as z from 'zod';

import { walletSettings } from './wallet/settings';

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const isPasskeyOrigin = ({ protocol, hostname, origin, href }: URL) =>
  href === `${origin}/` &&
  !/^[\d.]+$|^\[/.test(hostname) &&
  (protocol === 'https:' || (protocol === 'http:' && hostname === 'localhost'));

const publicUrl = z
  .string()
  .refine(
    (text) => URL.canParse(text) && isPasskeyOrigin(new URL(text)),
    'must be https:// and a host name with no path, or http://localhost:PORT',
  )
  .transform((text) => new URL(text).origin);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const settingsSchema = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: publicUrl.optional(),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    TRUST_PROXY: listOf(proxyAddress),
    RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().min(1).default(1200),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
    APPLE_APP_IDS: listOf(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id')),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be an application id')
      .optional(),
    ANDROID_CERT_SHA256: listOf(
      z
        .string()
        .toUpperCase()
        .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 hex bytes with colons'),
    ),
    ...walletSettings,
  })
  .refine((all) => !all.SMTP_URL || all.MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'is needed with SMTP_URL',
  })
  .refine((all) => Boolean(all.ANDROID_PACKAGE) === all.ANDROID_CERT_SHA256.length > 0, {
    path: ['ANDROID_PACKAGE'],
    message: 'and ANDROID_CERT_SHA256 go together',
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export const DEFAULT_DATA_DIR = 'data';

/** An empty variable counts as unset. Throws an error that names each bad one, but not its value. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(lines.join('\n'));
}
