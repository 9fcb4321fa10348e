import { randomUUID } from 'node:crypto';
import { berlinInstant } from '@waste/core/days/berlin';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createMailer } from '../../mail/mailer.ts';
import { startRelay } from '../../mail/test/relay.ts';
import { sendDueMails } from '../../mail/worker.ts';
import { queuedPushSender } from '../../sync/push.ts';
import { eventually } from '../../test/eventually.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openSession } from '../sessions.ts';
import { Device } from './device.ts';

export const newEmail = () => `${randomUUID()}@example.org`;

/** As the database's superuser, who sees every row. */
export const rowsOf = async <Row = Record<string, unknown>>(database: Database, query: string) =>
  (await sql.raw<Row>(query).execute(database)).rows;

/** Every row of every table, those of the job queue too, as text. */
export async function dump(database: Database) {
  const tables = await rowsOf<{ name: string }>(
    database,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const lines: string[] = [];
  for (const { name } of tables) {
    const rows = await rowsOf<{ line: string }>(database, `select t::text as line from ${name} t`);
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.join('\n');
}

/** A server with a mail relay and a clock that stands still until it is set. */
export async function startWorld(environment: NodeJS.ProcessEnv = {}) {
  let now = berlinInstant('2027-01-06', '10:00');
  const clock = () => now;
  const relay = await startRelay();
  const server = await startTestServer({ SMTP_URL: relay.url, ...environment }, { clock });
  const { database, url } = server;
  const pushSender = queuedPushSender(database);
  const mailing = { database, clock, pushSender, mailer: createMailer(server.settings)!, origin: url };

  const device = () => new Device(url);
  /** Skips the code, which tests of their own cover. */
  const signIn = async (email: string, own = device()) =>
    own.join(await openSession(database, email, own.language, now));
  return {
    ...server,
    relay,
    clock,
    mailing,
    device,
    signIn,
    /** "2027-01-11 18:00", in Berlin. */
    setTime: (time: string) => void (now = berlinInstant(time.slice(0, 10), time.slice(11))),
    /** Runs a worker beside the server's own, and waits for both. */
    async runMail() {
      await sendDueMails(mailing);
      const claimed = `select from mail_reminders where claimed_until > ${now}`;
      await eventually(async () => expect(await rowsOf(database, claimed)).toEqual([]));
    },
    async stop() {
      mailing.mailer.close();
      await server.stop();
      await relay.stop();
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
