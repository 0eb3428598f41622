import { randomBytes } from 'node:crypto';

/** Set by `.ci/services`, which starts PostgreSQL and an S3 server and installs nginx. */
const { KEEPSAKE_TEST_POSTGRES: postgresUrl, KEEPSAKE_TEST_S3: s3Url } = process.env;

export const hasServices = Boolean(postgresUrl && s3Url);

export interface Stack {
  settings: { database: string; locations: string[] };
  drop(): Promise<void>;
}

/** An empty folder of the test bucket. */
export function newS3Address(): string {
  const url = new URL(s3Url!);
  url.pathname = `/${randomBytes(8).toString('hex')}`;
  return url.href;
}

async function administer(statement: string): Promise<void> {
  const { Client } = await import('pg');
  const client = new Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A PostgreSQL database and an S3 location of one test's own. */
export async function newStack(): Promise<Stack> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    settings: { database: new URL(`/${name}`, postgresUrl).href, locations: [newS3Address()] },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
