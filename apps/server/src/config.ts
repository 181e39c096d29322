import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Settings } from './dependencies.ts';
import { StartupError } from './StartupError.ts';

const countSchema = z.coerce.number().int().positive();
const webUrlSchema = z.url({ protocol: /^https?$/, normalize: true });

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address or a CIDR range',
);
const turnUrlSchema = z.string().regex(/^(stun|turn)s?:\S+$/, 'expected a turn:, turns: or stun: URL');
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected a SHA-256 fingerprint with colons');

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: webUrlSchema.transform((url) => new URL(url).origin),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TERMS_URL: webUrlSchema,
  PRIVACY_URL: webUrlSchema,
  SUPPORT_EMAIL: z.email(),

  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: createListSchema(proxySchema).optional(),
  DATABASE_POOL_SIZE: countSchema.min(2).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  RATE_LIMIT_PER_USER: countSchema.default(3000),
  RATE_LIMIT_PER_IP: countSchema.default(12_000),
  RATE_LIMIT_CREDENTIALS_PER_IP: countSchema.default(120),
  MAX_ACTIVE_REQUESTS: countSchema.default(512),

  FCM_CREDENTIALS_FILE: z.string().optional(),
  TURN_URLS: createListSchema(turnUrlSchema).optional(),
  TURN_SECRET: z.string().min(16).optional(),
  SENTRY_DSN: webUrlSchema.optional(),
  SENTRY_ENVIRONMENT: z.string().default('production'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters and digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(fingerprintSchema).default([]),
});

export type Config = z.infer<typeof environmentSchema>;

/** Throws a `StartupError` that names each missing or invalid variable, and never a value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  // A variable that is left empty, as in a copy of .env.example, counts as not set.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });

  const problems = result.error?.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`) ?? [];
  if (variables.TURN_URLS && !variables.TURN_SECRET) problems.push('TURN_SECRET: required with TURN_URLS');
  if (variables.TURN_SECRET && !variables.TURN_URLS) problems.push('TURN_URLS: required with TURN_SECRET');
  if (result.success && problems.length === 0) return result.data;
  throw new StartupError(['Invalid configuration (see .env.example):', ...problems].join('\n  '));
}

export interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

/** Reads the key file of a Firebase service account. */
export function readServiceAccount(path: string): ServiceAccount {
  try {
    const account = serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    createPrivateKey(account.private_key);
    return {
      projectId: account.project_id,
      clientEmail: account.client_email,
      privateKey: account.private_key,
    };
  } catch {
    throw new StartupError('FCM_CREDENTIALS_FILE must be the path of a service account’s JSON key file');
  }
}

export function toSettings(config: Config): Settings {
  const { TURN_URLS: urls, TURN_SECRET: secret } = config;
  return {
    tokenSecret: config.TOKEN_SECRET,
    publicUrl: config.PUBLIC_URL,
    operator: {
      termsUrl: config.TERMS_URL,
      privacyUrl: config.PRIVACY_URL,
      supportEmail: config.SUPPORT_EMAIL,
    },
    turn: urls && secret ? { urls, secret } : undefined,
    appLinks: {
      appleTeamId: config.APPLE_TEAM_ID,
      androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    trustedProxies: config.TRUSTED_PROXIES,
    limits: {
      userRequestsPerMinute: config.RATE_LIMIT_PER_USER,
      ipRequestsPerMinute: config.RATE_LIMIT_PER_IP,
      credentialRequestsPerMinute: config.RATE_LIMIT_CREDENTIALS_PER_IP,
      maxActiveRequestCount: config.MAX_ACTIVE_REQUESTS,
    },
  };
}
