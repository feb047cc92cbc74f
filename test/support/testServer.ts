import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@/dev/server/databases';
import { startDevServer } from '@/dev/server/devServer';
import { runDueWork } from '@/dev/server/dueWork';
import { createSession } from '@/server/features/accounts/sessions';
import { users } from '@/server/features/accounts/tables';
import { toUser } from '@/server/features/accounts/views';
import { findAuditProblems } from '@/server/features/audit/audit';
import { createZone } from '@/server/features/zones/editing';
import { createLogger } from '@/server/logger';
import { createApiClient } from './apiClient';
import { buildZoneInput, TEST_NOW } from './parking';

/** Creates an empty database and returns its address and a function that drops it. */
export async function createTestDatabase() {
  const name = `drayside_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

async function deleteAllRows(pool) {
  const { rows } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'dev')`,
  );
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletes = rows.map(({ name }, index) => `table_${index} as (delete from ${name})`);
  await pool.query(`with ${deletes.join(', ')} select`);
  await pool.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

/**
 * The real server on a throwaway database, with the dev stand-ins and a clock frozen at `now`.
 * Sweeps and jobs run in `setClock` and `runDueWork`, unless `runsBackgroundWork` is set.
 */
export async function startTestServer({
  now = TEST_NOW,
  environment = {},
  runsBackgroundWork = false,
  replaceAdapters = undefined,
} = {}) {
  const database = await createTestDatabase();
  const logLines = [];
  const server = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    listenHost: '127.0.0.1',
    publicHost: '127.0.0.1',
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    environment,
    runsBackgroundWork,
    replaceAdapters,
    seed: (_context, { clock }) => clock.moveTo(new Date(now)),
  });
  const { context } = server;

  return {
    ...server,
    databaseUrl: database.url,
    logLines,
    guest: createApiClient(server.url),
    /** Inserts a user and returns an API client signed in as that user, with `user` and `token`. */
    async createUser(fields = {}) {
      const [row] = await context.db
        .insert(users)
        .values({
          name: 'Ana Reyes',
          email: `user-${randomUUID()}@example.com`,
          phone: '+13105550100',
          company: 'Reyes Trucking',
          role: 'driver',
          createdAt: context.clock.now(),
          ...fields,
        })
        .returning();
      const token = await createSession(context, row);
      return { ...createApiClient(server.url, token), user: toUser(row), token };
    },
    createZone: (fields = {}) => createZone(context, null, buildZoneInput(fields)),
    runDueWork: () => runDueWork(context),
    async setClock(instant) {
      await server.clock.moveTo(new Date(instant));
      await runDueWork(context);
    },
    /** `outcome` is `settle` or `return`. */
    resolveAchDebit: (orderNo, outcome) =>
      createApiClient(server.url).post(`/dev/ach/${orderNo}/${outcome}`),
    findAuditProblems: () => findAuditProblems(context),
    async reset() {
      await deleteAllRows(context.db.$client);
      await server.clock.moveTo(new Date(now));
      logLines.length = 0;
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
