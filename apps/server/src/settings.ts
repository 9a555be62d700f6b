import { type } from 'arktype';

const environmentType = type({
  DATABASE_URL: 'string > 0',
  PUBLIC_URL: 'string.url',
  AUTH_SECRET: 'string >= 32',
  SMTP_URL: 'string.url',
  MAIL_FROM: 'string > 0',
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  HOST: "string = '0.0.0.0'",
  TRUSTED_PROXIES: "string = ''",
  EXTRA_ORIGINS: "string = ''",
  'EXPO_ACCESS_TOKEN?': 'string',
  PUSH_DELAY_SECONDS: type('string.integer.parse').to('0 <= number <= 600').default('20'),
  LOG_LEVEL: "'silent' | 'error' | 'warn' | 'info' | 'debug' = 'info'",
});

export interface Settings {
  readonly databaseUrl: string;
  readonly publicUrl: string;
  readonly authSecret: string;
  readonly smtpUrl: string;
  readonly mailFrom: string;
  readonly port: number;
  readonly host: string;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  readonly trustedProxies: string[];
  /** Browser origins that may call the API. */
  readonly allowedOrigins: string[];
  readonly expoAccessToken: string | undefined;
  /** How long changes to a shared item are collected before one job pushes them. */
  readonly pushDelaySeconds: number;
  readonly logLevel: string;
}

export class SettingsError extends Error {}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Throws a `SettingsError` that names each missing or invalid variable, but never its value. */
export function readSettings(environment: Readonly<Record<string, string | undefined>>): Settings {
  const values = environmentType(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (values instanceof type.errors) {
    const lines = values.issues.map(
      ({ path, code, expected }) =>
        `${String(path[0])} ${code === 'required' ? 'is not set' : `must be ${expected}`}.`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    authSecret: values.AUTH_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    port: values.PORT,
    host: values.HOST,
    trustedProxies: splitList(values.TRUSTED_PROXIES),
    allowedOrigins: [new URL(values.PUBLIC_URL).origin, ...splitList(values.EXTRA_ORIGINS)],
    expoAccessToken: values.EXPO_ACCESS_TOKEN,
    pushDelaySeconds: values.PUSH_DELAY_SECONDS,
    logLevel: values.LOG_LEVEL,
  };
}
