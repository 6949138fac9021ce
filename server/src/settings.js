import * as z from 'zod';
import { exitWithError } from './exitWithError.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

// An unparsable URL would otherwise fail in an adapter, with an error that prints the URL and its password.
const buildUrlSchema = (protocolPattern, example) =>
  z
    .string()
    .refine(
      (value) => protocolPattern.test(value) && URL.canParse(value),
      `must look like ${example}, with special characters in the password percent-encoded`,
    );

const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, subnets, "loopback", "linklocal" or "uniquelocal", separated by commas',
);
const proxyList = z
  .string()
  .transform((value) => value.split(',').map((item) => item.trim()))
  .pipe(z.array(proxyAddress.refine((address) => !address.endsWith('/0'), 'must not trust every address')));

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/botam'),
});

export const serverSettings = databaseSettings.extend({
  APP_SECRET: z.string().min(32, 'must be at least 32 characters long'),
  SMTP_URL: buildUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string().includes('@', 'must be an email address'),
  SMPP_URL: buildUrlSchema(/^s?smpp:\/\/./, 'smpp://system-id:password@host:2775')
    .refine((url) => !/%(?![\da-f]{2})/i.test(url), 'must have "%" written as "%25"')
    .optional(),
  SMS_FROM: z.string().max(11, 'must be at most 11 characters long').default('Botam'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(4000),
  PHOTO_DIR: z.string().default('data/photos'),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of at least 3').int().min(3).default(10),
  TRUSTED_PROXIES: proxyList.default(['loopback']),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

/** Reads the environment. If a setting is missing or wrong, names each such one and ends the process. */
export function readSettings(schema) {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value.trim() !== ''));
  const { data, error } = schema.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'is not set' : 'has a value that is not allowed'),
  });
  if (data) return data;

  for (const { path, message } of error.issues) console.error(`The setting ${path[0]} ${message}.`);
  return exitWithError('See docs/settings.md.');
}
