import { inArray } from 'drizzle-orm';
import { CAMERA_KINDS, type CameraKind } from '@/contract/cameras';
import { cameras, type CameraRow } from '@/server/features/cameras/tables';
import { MAX_LIST_ROWS } from '../limits';
import type { Row } from '../parsing/Row';
import { parseChoice } from '../parsing/text';
import { TERMINAL_FIELD, type TerminalIdentity } from '../terminalDirectory';
import { upsertRows } from '../upsertRows';
import { createDuplicateCheck, type RowKind } from './rowKind';

const FIELDS = {
  id: { description: 'the id that snapshots refer to', aliases: ['code', 'camera id', 'camera'] },
  name: { description: 'what the camera shows', aliases: ['camera name'] },
  kind: { description: 'terminal or traffic; defaults to terminal when the row has one' },
  terminal: TERMINAL_FIELD,
  lat: { description: 'latitude', aliases: ['latitude'] },
  lon: { description: 'longitude', aliases: ['longitude', 'lng', 'long'] },
};
type Field = keyof typeof FIELDS;

interface Camera extends Omit<CameraRow, 'id' | 'terminalId'> {
  terminal: TerminalIdentity | null;
}

function readKind(row: Row<Field>, isLimitedToTerminal: boolean): CameraKind {
  const kind = row.parseValue('kind', (value) => parseChoice(value, CAMERA_KINDS));
  if (kind === 'traffic' && isLimitedToTerminal) {
    row.rejectValue('kind', 'is not allowed in a feed that is limited to a terminal');
  }
  return kind ?? (isLimitedToTerminal || row.getIdentifier('terminal') ? 'terminal' : 'traffic');
}

export const camerasKind: RowKind<Field, Camera> = {
  summary: 'a camera list, as a table or JSON',
  fields: FIELDS,
  requiredFields: [['id'], ['name'], ['lat'], ['lon']],
  maxRows: MAX_LIST_ROWS,
  replaceSummary:
    'other cameras of the terminals that it names, and other traffic cameras if it has any',
  async createImporter({ db, directory, terminalId }) {
    const storedRows = await db.select().from(cameras);
    const ownerIds = new Map(storedRows.map((row) => [row.code, row.terminalId]));
    const checkDuplicate = createDuplicateCheck('id');
    return {
      async parseRow(row) {
        const code = row.getIdentifier('id') ?? row.rejectMissing('id');
        if (terminalId && ownerIds.has(code) && ownerIds.get(code) !== terminalId) {
          row.rejectValue('id', "belongs to a camera outside this feed's terminal");
        }
        if (!ownerIds.has(code) && ownerIds.size >= MAX_LIST_ROWS) {
          row.rejectValue('id', `would exceed the limit of ${MAX_LIST_ROWS} cameras`);
        }
        const kind = readKind(row, Boolean(terminalId));
        const camera = {
          code,
          name: row.getText('name', 120) ?? row.rejectMissing('name'),
          kind,
          lat: row.getNumber('lat', { min: -90, max: 90 }) ?? row.rejectMissing('lat'),
          lon: row.getNumber('lon', { min: -180, max: 180 }) ?? row.rejectMissing('lon'),
          terminal: kind === 'terminal' ? await directory.resolveTerminal(row) : null,
        };
        checkDuplicate(row, code, camera);
        ownerIds.set(code, camera.terminal?.id ?? null);
        return camera;
      },
      saveRecords(records) {
        const rows = records.map((camera) => ({
          ...camera,
          terminalId: camera.terminal?.id ?? null,
        }));
        return upsertRows(db, cameras, rows, { key: ['code'] });
      },
      async removeOthers(records) {
        const codes = new Set(records.map(({ code }) => code));
        const listedOwnerIds = new Set(records.map(({ terminal }) => terminal?.id ?? null));
        const omittedIds = storedRows
          .filter((row) => listedOwnerIds.has(row.terminalId) && !codes.has(row.code))
          .map(({ id }) => id);
        await db.delete(cameras).where(inArray(cameras.id, omittedIds));
        return omittedIds.length;
      },
    };
  },
};
