import { type, type Type } from 'arktype';
import { socialSettingsJsonType, type SocialSettings } from './accounts/social-settings.ts';
import type { TitleSourceUrls } from './titles/sources.ts';

const baseUrlType = type('string.url').pipe((url) => url.replace(/\/+$/, ''));

const portType = type('string.integer.parse').to('0 <= number <= 65535');

const titleLoaderEnvironmentType = type({
  DATABASE_URL: 'string > 0',
  OMDB_URL: baseUrlType.default('https://www.omdb.org'),
  TVMAZE_API_URL: baseUrlType.default('https://api.tvmaze.com'),
  TVMAZE_IMAGES_URL: baseUrlType.default('https://static.tvmaze.com'),
});

const environmentType = titleLoaderEnvironmentType.merge({
  PUBLIC_URL: 'string.url',
  AUTH_SECRET: 'string >= 32',
  SMTP_URL: 'string.url',
  MAIL_FROM: 'string > 0',
  PORT: portType.default('3000'),
  HOST: "string = '0.0.0.0'",
  TRUSTED_PROXIES: "string = ''",
  EXTRA_ORIGINS: "string = ''",
  'EXPO_ACCESS_TOKEN?': 'string',
  PUSH_DELAY_SECONDS: type('string.integer.parse').to('0 <= number <= 600').default('20'),
  TITLES_REFRESH: "'off' | 'weekly' = 'off'",
  'SOCIAL_PROVIDERS?': socialSettingsJsonType,
  'SERVER_SENTRY_DSN?': 'string.url',
  'APP_SENTRY_DSN?': 'string.url',
  'METRICS_PORT?': portType,
  METRICS_HOST: "string = '127.0.0.1'",
  'APPLE_TEAM_ID?': /^[A-Z0-9]{10}$/,
  ANDROID_CERTIFICATE_FINGERPRINTS: "string = ''",
  APP_IDENTIFIER: "string = 'app.allone'",
  LOG_LEVEL: "'silent' | 'error' | 'warn' | 'info' | 'debug' = 'info'",
});

export interface TitleLoaderSettings {
  readonly databaseUrl: string;
  readonly titleSources: TitleSourceUrls;
}

export interface Settings extends TitleLoaderSettings {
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
  readonly refreshesTitlesWeekly: boolean;
  readonly social: SocialSettings;
  readonly serverSentryDsn: string | null;
  readonly appSentryDsn: string | null;
  /** Null turns metrics off. */
  readonly metricsPort: number | null;
  readonly metricsHost: string;
  /** The phone app's bundle identifier and package name. */
  readonly appIdentifier: string;
  readonly appleTeamId: string | null;
  readonly androidCertificateFingerprints: string[];
  readonly logLevel: string;
}

type Environment = Readonly<Record<string, string | undefined>>;

export class SettingsError extends Error {}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Throws a `SettingsError` that names each missing or invalid variable, but never its value. */
function parseEnvironment<T extends Type>(variablesType: T, environment: Environment): T['infer'] {
  const values = variablesType(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (values instanceof type.errors) {
    const lines = values.issues.map(
      ({ path, code, expected }) =>
        `${path.join('.')} ${code === 'required' ? 'is not set' : `must be ${expected}`}.`,
    );
    throw new SettingsError(lines.join('\n'));
  }
  return values;
}

/** The part of the settings that `npm run titles` needs. */
export function readTitleLoaderSettings(environment: Environment): TitleLoaderSettings {
  const values = parseEnvironment(titleLoaderEnvironmentType, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    titleSources: {
      omdb: values.OMDB_URL,
      tvmazeApi: values.TVMAZE_API_URL,
      tvmazeImages: values.TVMAZE_IMAGES_URL,
    },
  };
}

export function readSettings(environment: Environment): Settings {
  const values = parseEnvironment(environmentType, environment);
  return {
    ...readTitleLoaderSettings(environment),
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
    refreshesTitlesWeekly: values.TITLES_REFRESH === 'weekly',
    social: values.SOCIAL_PROVIDERS ?? {},
    serverSentryDsn: values.SERVER_SENTRY_DSN ?? null,
    appSentryDsn: values.APP_SENTRY_DSN ?? null,
    metricsPort: values.METRICS_PORT ?? null,
    metricsHost: values.METRICS_HOST,
    appIdentifier: values.APP_IDENTIFIER,
    appleTeamId: values.APPLE_TEAM_ID ?? null,
    androidCertificateFingerprints: splitList(values.ANDROID_CERTIFICATE_FINGERPRINTS),
    logLevel: values.LOG_LEVEL,
  };
}
