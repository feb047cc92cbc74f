import { HOUR_MS } from '@/contract/rules/portTime';
import type { Row } from '../parsing/Row';
import { gateVisits, type GateVisitRow } from '../tables';
import { TERMINAL_FIELD, type TerminalIdentity } from '../terminalDirectory';
import { upsertRows } from '../upsertRows';
import { createReadingDeriver, MAX_STAGE_HOURS } from './gateReadings';
import type { RowKind } from './rowKind';

const FIELDS = {
  terminal: TERMINAL_FIELD,
  id: {
    description: 'a ticket number or plate, so that a later row can complete the visit',
    aliases: ['visit id', 'visit', 'transaction id', 'ticket'],
  },
  joinedAt: {
    description: 'when the truck joined the line',
    aliases: ['joined', 'joined line', 'queued at', 'queue in'],
    isInstant: true,
  },
  gateInAt: { description: 'when it entered', aliases: ['gate in', 'in gate'], isInstant: true },
  gateOutAt: { description: 'when it left', aliases: ['gate out', 'out gate'], isInstant: true },
};
type Field = keyof typeof FIELDS;

type VisitTimes = Record<'joinedAt' | 'gateInAt' | 'gateOutAt', Date | null>;

interface Visit extends VisitTimes {
  id: string | null;
  terminal: TerminalIdentity;
}

function checkStage(
  row: Row<Field>,
  times: VisitTimes,
  startField: keyof VisitTimes,
  endField: keyof VisitTimes,
): void {
  const { [startField]: start, [endField]: end } = times;
  if (!start || !end) return;
  const durationMs = end.getTime() - start.getTime();
  if (durationMs < 0) row.rejectValue(endField, `is before ${startField}`);
  if (durationMs > MAX_STAGE_HOURS * HOUR_MS) {
    row.rejectValue(endField, `is more than ${MAX_STAGE_HOURS} hours after ${startField}`);
  }
}

function readTimes(row: Row<Field>): VisitTimes {
  const times = {
    joinedAt: row.getInstant('joinedAt'),
    gateInAt: row.getInstant('gateInAt'),
    gateOutAt: row.getInstant('gateOutAt'),
  };
  checkStage(row, times, 'joinedAt', 'gateInAt');
  checkStage(row, times, 'gateInAt', 'gateOutAt');
  if (!times.gateInAt) {
    if (!times.joinedAt || times.gateOutAt) row.rejectMissing('gateInAt');
    row.notes.push('the truck is still in line and counts once a row gives its gateInAt');
  }
  return times;
}

function toVisitRow({ id, terminal, joinedAt, gateInAt, gateOutAt }: Visit): GateVisitRow | null {
  const code = id ?? [joinedAt?.getTime(), gateOutAt?.getTime()].join('/');
  return gateInAt && { terminalId: terminal.id, code, joinedAt, gateInAt, gateOutAt };
}

export const gateVisitsKind: RowKind<Field, Visit> = {
  summary: 'truck visits, from which wait and turn times are derived, as a table or JSON',
  fields: FIELDS,
  requiredFields: [['terminal'], ['gateInAt']],
  createImporter({ db, directory }) {
    const deriver = createReadingDeriver(db);
    return {
      parseRow: async (row) => ({
        id: row.getIdentifier('id'),
        ...readTimes(row),
        terminal: await directory.resolveTerminal(row),
      }),
      saveRecords(visits) {
        const rows = visits.map(toVisitRow).filter((row) => row !== null);
        // Unchanged visits count too, so that a repeated import repairs an interrupted one.
        for (const { terminalId, gateInAt, gateOutAt } of rows) {
          deriver.addEvent(terminalId, gateInAt);
          if (gateOutAt) deriver.addEvent(terminalId, gateOutAt);
        }
        return upsertRows(db, gateVisits, rows, {
          key: ['terminalId', 'gateInAt', 'code'],
          getRecency: (alias) =>
            `(${alias}.gate_out_at is not null, ${alias}.joined_at is not null)`,
        });
      },
      finishImport: () => deriver.deriveReadings(),
    };
  },
};
