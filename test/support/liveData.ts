import { toSearchText } from '@/contract/rules/searchText';
import { cameras, cameraSnapshots } from '@/server/features/cameras/tables';
import { insertTerminal } from '@/server/features/terminals/editing';
import { incrementReadingsRevision } from '@/server/features/terminals/readingsRevision';
import { terminalReadings } from '@/server/features/terminals/tables';
import { vesselCalls } from '@/server/features/vessels/tables';
import { parsePortTime } from './parking';

export const toDate = (portTime) => new Date(parsePortTime(portTime));

export function buildShifts(weekdays, opens, closes) {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

export function addTerminal(server, fields = {}) {
  return insertTerminal(server.context.db, { name: 'Pier 300', ...fields });
}

/** Each of `readings` is `[portTime, pregateWaitMin, turnTimeMin]`. */
export async function addReadings(server, terminal, readings) {
  const rows = readings.map(([portTime, pregateWaitMin, turnTimeMin]) => ({
    terminalId: terminal.id,
    observedAt: toDate(portTime),
    pregateWaitMin,
    turnTimeMin,
  }));
  await server.context.db.insert(terminalReadings).values(rows);
  await incrementReadingsRevision(server.context.db, [terminal.id]);
}

export async function addCamera(server, fields = {}) {
  const [camera] = await server.context.db
    .insert(cameras)
    .values({ code: 'GATE', kind: 'terminal', name: 'Gate', lat: 33.7, lon: -118.2, ...fields })
    .returning();
  return camera;
}

export async function setSnapshot(server, camera, image, thumbnail = `${image} thumbnail`) {
  const snapshot = {
    capturedAt: server.context.clock.now(),
    image: Buffer.from(image),
    thumbnail: Buffer.from(thumbnail),
  };
  await server.context.db
    .insert(cameraSnapshots)
    .values({ cameraId: camera.id, ...snapshot })
    .onConflictDoUpdate({ target: cameraSnapshots.cameraId, set: snapshot });
}

export async function addVesselCall(server, terminal, name, fields) {
  await server.context.db.insert(vesselCalls).values({
    name,
    searchName: toSearchText(name),
    voyage: '001E',
    terminalId: terminal.id,
    hasAtaField: true,
    hasAtdField: true,
    observedAt: server.context.clock.now(),
    ...fields,
  });
}

export async function getListedTerminal(client) {
  const { body } = await client.get('/terminals');
  return body.items[0];
}
