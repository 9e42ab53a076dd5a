import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openContext } from '../../src/openContext';
import { readConfig } from '../../src/runtime/config';

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'digest-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function temporarySchema() {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create schema ${schema}`);
  onTestFinished(() => onPostgres(`drop schema ${schema} cascade`));
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.searchParams.set('options', `-csearch_path=${schema}`);
  return url.href;
}

/**
 * Settings for an empty store that lasts for this test: PostgreSQL when TEST_DATABASE_URL is set.
 * The sources point at a port that fetch refuses, so no test can reach a live service.
 */
export async function testSettings(overrides = {}) {
  return {
    DIGEST_DATA_DIR: temporaryFolder(),
    DATABASE_URL: process.env.TEST_DATABASE_URL ? await temporarySchema() : '',
    PUBMED_URL: 'http://127.0.0.1:9',
    EUROPEPMC_URL: 'http://127.0.0.1:9',
    DIGEST_SOURCE_RETRY_SECONDS: '0',
    DIGEST_SCHEDULE: 'off',
    DIGEST_TRANSLATE: 'off',
    DIGEST_LOG_LEVEL: 'silent',
    ...overrides,
  };
}

/** A seeded store. Its clock is the real one until `setNow` stops it at a moment. */
export async function testContext(overrides = {}) {
  const settings = await testSettings(overrides);
  let now;
  const context = await openContext(readConfig(settings), () => now ?? new Date());
  onTestFinished(() => context.store.close());
  return { ...context, settings, setNow: (moment) => void (now = new Date(moment)) };
}
