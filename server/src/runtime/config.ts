import { join, resolve } from 'node:path';
import { z } from 'zod';
import { signUpModeSchema, type SignUpMode } from '../../../src/types/api/accounts';
import { Refusal } from './errors';

const list = z.string().transform((text) => text.split(',').flatMap((item) => item.trim() || []));
const baseUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const settingsSchema = z.object({
  DIGEST_DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBMED_URL: baseUrl.default('https://eutils.ncbi.nlm.nih.gov/entrez/eutils'),
  EUROPEPMC_URL: baseUrl.default('https://www.ebi.ac.uk/europepmc/webservices/rest'),
  NCBI_API_KEY: z.string().optional(),
  NCBI_EMAIL: z.string().optional(),
  DIGEST_SOURCE_TIMEOUT_SECONDS: z.coerce.number().positive().default(30),
  DIGEST_SOURCE_RETRY_SECONDS: z.coerce.number().min(0).optional(),
  DIGEST_SCHEDULE: z.stringbool().default(true),
  DIGEST_TRANSLATE: z.stringbool().default(true),
  DIGEST_MODEL_DIR: z.string().optional(),
  DIGEST_SIGNUP: signUpModeSchema.default('open'),
  DIGEST_TRUSTED_PROXIES: list.default([]),
  DIGEST_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  dataDir: string;
  storeFile: string;
  databaseUrl: string | undefined;
  host: string;
  port: number;
  pubmedUrl: string;
  europepmcUrl: string;
  ncbiApiKey: string | undefined;
  ncbiEmail: string | undefined;
  pubmedPerSecond: number;
  europepmcPerSecond: number;
  sourceTimeoutMs: number;
  /** For how long a run repeats a failing request. */
  sourceRetryMs: number;
  schedule: boolean;
  translate: boolean;
  /** Translation models that the operator supplies; nothing is downloaded when it is set. */
  modelDir: string | undefined;
  signUp: SignUpMode;
  trustedProxies: string[];
  logLevel: string;
}

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new Refusal('invalid', `Bad setting ${faults.join('; ')}`);
  }
  const dataDir = resolve(data.DIGEST_DATA_DIR);
  return {
    dataDir,
    storeFile: join(dataDir, 'digest.sqlite'),
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    pubmedUrl: data.PUBMED_URL,
    europepmcUrl: data.EUROPEPMC_URL,
    ncbiApiKey: data.NCBI_API_KEY,
    ncbiEmail: data.NCBI_EMAIL,
    pubmedPerSecond: data.NCBI_API_KEY ? 10 : 3,
    // The limit of 500 a minute is tighter than that of 10 a second.
    europepmcPerSecond: 8,
    sourceTimeoutMs: data.DIGEST_SOURCE_TIMEOUT_SECONDS * 1000,
    sourceRetryMs:
      (data.DIGEST_SOURCE_RETRY_SECONDS ?? 5 * data.DIGEST_SOURCE_TIMEOUT_SECONDS) * 1000,
    schedule: data.DIGEST_SCHEDULE,
    translate: data.DIGEST_TRANSLATE,
    modelDir: data.DIGEST_MODEL_DIR,
    signUp: data.DIGEST_SIGNUP,
    trustedProxies: data.DIGEST_TRUSTED_PROXIES,
    logLevel: data.DIGEST_LOG_LEVEL,
  };
}

/** Where the store is, without the database's password. */
export function describeLocation({ databaseUrl, storeFile }: Config): string {
  if (!databaseUrl) return storeFile;
  const { host, pathname } = new URL(databaseUrl);
  return `postgres://${host}${pathname}`;
}
