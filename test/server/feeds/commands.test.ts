import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '@/test/support/apiClient';
import { listItems } from '@/test/support/feeds';
import { setUpTestServer } from '@/test/support/setUpTestServer';

const SCHEDULE = 'Boat,terminal,day,hour\nCabo Dawn,GCT,06/17/27,13:00\nCabo Jade,GCT,soon,\n';
const MAPPING_FLAGS =
  '--column name=Boat --column eta=day+hour --time-zone America/New_York --add-terminals';
const EXPECTED_VESSELS = [
  { name: 'Cabo Dawn', terminalName: 'GCT', eta: '2027-06-17T17:00:00.000Z' },
];

const server = setUpTestServer();
const directory = await mkdtemp(join(tmpdir(), 'drayside-test-'));
await writeFile(join(directory, 'calls.csv'), SCHEDULE);
afterAll(() => rm(directory, { recursive: true }));

/** Runs an operator command with DATABASE_URL as its only setting. */
function runCommand(commandLine) {
  const commandArguments = ['--import', 'tsx', 'server/cli/main.ts', ...commandLine.split(' ')];
  const env = { DATABASE_URL: server.databaseUrl, INIT_CWD: directory };
  return new Promise((resolve) => {
    execFile(process.execPath, commandArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('import keeps good rows and prints bad ones by line', async () => {
  const { exitCode, stdout } = await runCommand(`import vessels calls.csv ${MAPPING_FLAGS}`);
  expect([exitCode, stdout]).toEqual([0, expect.stringContaining('Rejected line 3: eta "soon"')]);
  expect(await listItems(server, '/vessels')).toMatchObject(EXPECTED_VESSELS);
});

test('a dry run previews rows and stores nothing', async () => {
  const { stdout } = await runCommand(`import vessels calls.csv ${MAPPING_FLAGS} --dry-run`);
  expect(stdout).toMatch(/line 2: name="Cabo Dawn".* eta=2027-06-17T17:00:00Z/);
  expect(await listItems(server, '/terminals')).toEqual([]);
});

test('a local time without a time zone fails and names the flag', async () => {
  const { exitCode, stderr } = await runCommand(
    'import vessels calls.csv --column name=Boat --column eta=day+hour',
  );
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('--time-zone')]);
});

test('a created key stores its mapping', async () => {
  const { stdout } = await runCommand(`feed-key create vessels ${MAPPING_FLAGS}`);
  await createApiClient(server.url, stdout.trim()).post('/feeds/vessels', SCHEDULE);
  expect(await listItems(server, '/vessels')).toMatchObject(EXPECTED_VESSELS);
});
