import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { addHours } from 'date-fns/addHours';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { dependencies } from '@/package.json';
import { buildSignUp, EMAIL } from '@/test/support/accounts';
import { createApiClient } from '@/test/support/apiClient';
import { startHyperswitchServer } from '@/test/support/hyperswitch/server';
import { bookStay, buildZoneInput, STAY_TOTAL_CENTS } from '@/test/support/parking';
import { startServerProcess } from '@/test/support/serverProcess';
import { startSmtpServer } from '@/test/support/smtpServer';
import { createTestDatabase } from '@/test/support/testServer';

const BUNDLE_PATH = 'dist/server.js';
const runCommand = promisify(execFile);
let database, hyperswitch, smtp, environment, production, guest, temporaryDirectory;

async function runAdminCommand(commandLine) {
  const { stdout } = await runCommand(
    'npm',
    ['run', '--silent', 'admin', '--', ...commandLine.split(' ')],
    {
      env: { ...process.env, DATABASE_URL: database.url },
    },
  );
  return stdout.trim();
}

async function requestCode(email) {
  await guest.post('/auth/code', { email });
  const { source } = smtp.received.findLast(({ recipients }) => recipients.includes(email));
  return /\b\d{6}\b/.exec(source.slice(source.indexOf('\r\n\r\n')))[0];
}

async function importZone() {
  const path = join(temporaryDirectory, 'zones.geojson');
  const { polygon } = buildZoneInput();
  const properties = { Name: 'Pier Lot', Spaces: '12' };
  await writeFile(
    path,
    JSON.stringify({
      type: 'FeatureCollection',
      features: [{ type: 'Feature', properties, geometry: polygon }],
    }),
  );
  await runAdminCommand(`import zones ${path} --sizes chassis40 --hourly-rate 5 --daily-cap 30`);
}

beforeAll(async () => {
  await runCommand('npm', ['run', 'build']);
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'drayside-production-'));
  [database, hyperswitch, smtp] = await Promise.all([
    createTestDatabase(),
    startHyperswitchServer(),
    startSmtpServer(),
  ]);
  environment = {
    ...hyperswitch.environment,
    ...smtp.environment,
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://parking.port.example',
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT_NAME: 'Port of Example',
    PORT_TIME_ZONE: 'America/New_York',
    PORT_LATITUDE: '32.13',
    PORT_LONGITUDE: '-81.14',
    SUPPORT_EMAIL: 'parking@port.example',
    TAX_RATE_PERCENT: '10.25',
  };
  production = await startServerProcess(BUNDLE_PATH, environment);
  guest = createApiClient(production.url);
});

afterAll(async () => {
  await production?.stop();
  await Promise.all([
    database.drop(),
    hyperswitch.stop(),
    smtp.stop(),
    rm(temporaryDirectory, { recursive: true }),
  ]);
});

test('the first staff member signs in with a mailed code', async () => {
  const email = 'staff@port.example';
  await runAdminCommand(`create-staff --email ${email} --name Leilani`);

  const { body } = await guest.post('/auth/sign-in', { email, code: await requestCode(email) });

  expect(body.user.role).toBe('staff');
});

test('a new feed key delivers data that guests can read', async () => {
  const key = await runAdminCommand('feed-key create weather --name Station');

  await createApiClient(production.url, key).post('/feeds/weather', {
    tempC: 21,
    condition: 'Clear',
    observedAt: new Date(),
  });

  expect((await guest.get('/weather')).body).toMatchObject({ tempC: 21, condition: 'Clear' });
});

test('a new driver books an imported zone, and the switch is charged', async () => {
  await importZone();
  const signUp = await guest.post('/auth/sign-up', buildSignUp({ code: await requestCode(EMAIL) }));
  const driver = createApiClient(production.url, signUp.body.token);
  const start = addHours(new Date(), 24);
  const stay = { start: start.toISOString(), end: addHours(start, 3).toISOString() };
  const [zone] = (await driver.get('/zones', stay)).body.items;

  const { booking } = await bookStay(driver, zone, stay);

  expect(hyperswitch.books.listBookEntries()).toMatchObject([
    { orderNo: booking.orderNo, status: 'succeeded', amountCents: STAY_TOTAL_CENTS },
  ]);
});

test.each(['/dev/logins', '/api/dev/logins', '/dev/outbox'])('%s does not exist', async (path) => {
  expect((await fetch(production.url + path)).status).toBe(404);
});

test.each(DEMO_LOGINS)('the $role test login is refused', async ({ email, password }) => {
  expect((await guest.post('/auth/sign-in', { email, password })).status).toBe(401);
});

test('the build holds only server and contract code', async () => {
  const { sources } = JSON.parse(await readFile(`${BUNDLE_PATH}.map`, 'utf8'));

  expect(
    sources.filter((path) => !/^\.\.\/(server\/|contract\/|package\.json)/.test(path)),
  ).toEqual([]);
});

test('the build requires only production dependencies', async () => {
  const matches = (await readFile(BUNDLE_PATH, 'utf8')).matchAll(
    /require(?:\.resolve)?\(\s*"((?:@[^/]+\/)?[^/"]+)/g,
  );
  const packageNames = [...matches].map((match) => match[1]).filter((name) => !isBuiltin(name));

  expect(packageNames).toContain('express');
  expect(packageNames.filter((name) => !(name in dependencies))).toEqual([]);
});

test('a missing setting stops the start and is named', async () => {
  const start = runCommand(process.execPath, [BUNDLE_PATH], {
    env: { ...environment, JWT_SECRET: '' },
  });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('JWT_SECRET is missing'),
  });
});

test('SIGTERM shuts the server down cleanly', async () => {
  const secondProcess = await startServerProcess(BUNDLE_PATH, environment);

  expect(await secondProcess.stop('SIGTERM')).toBe(0);
});
