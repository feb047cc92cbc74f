import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '@/server/db/connection';
import { migrateDatabase } from '@/server/db/migrate';
import { startListening } from '@/server/http/listen';
import { createLogger } from '@/server/logger';
import { readSettings, serverSettingsSchema } from '@/server/settings';
import { createTestDatabase } from '@/test/support/testServer';

const logger = createLogger('silent');

test('a missing setting is named', () => {
  expect(() => readSettings(serverSettingsSchema, {})).toThrow('JWT_SECRET is missing');
});

test('an empty tax rate counts as missing, not as zero', () => {
  expect(() => readSettings(serverSettingsSchema, { TAX_RATE_PERCENT: '' })).toThrow(
    'TAX_RATE_PERCENT is missing',
  );
});

test('an invalid setting is named with the expected form', () => {
  expect(() => readSettings(serverSettingsSchema, { PORT_TIME_ZONE: 'Pacific' })).toThrow(
    'PORT_TIME_ZONE is invalid (expected an IANA time zone)',
  );
});

test('a port in use gives a message that says what to do', async () => {
  const listener = await startListening(() => undefined, 0, '127.0.0.1');
  onTestFinished(() => listener.close(0));

  await expect(startListening(() => undefined, listener.port, '127.0.0.1')).rejects.toThrow(
    'set PORT to a free port',
  );
});

test('an unreachable database gives a message that says what to do', async () => {
  const listener = await startListening(() => undefined, 0, '127.0.0.1');
  await listener.close(0);

  await expect(
    connectDatabase(`postgres://127.0.0.1:${listener.port}/drayside`, 1, logger),
  ).rejects.toThrow('Start it, or set DATABASE_URL');
});

test('two processes can migrate an empty database at once', async () => {
  const database = await createTestDatabase();
  const connections = await Promise.all([1, 2].map(() => connectDatabase(database.url, 1, logger)));
  onTestFinished(async () => {
    await Promise.all(connections.map((db) => db.$client.end()));
    await database.drop();
  });

  await Promise.all(connections.map(migrateDatabase));

  expect((await connections[0].$client.query('select from bookings')).rowCount).toBe(0);
});
