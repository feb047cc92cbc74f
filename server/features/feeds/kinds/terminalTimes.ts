import { groupRows } from '@/server/db/rows';
import type { Row } from '../parsing/Row';
import { TERMINAL_FIELD, type TerminalIdentity } from '../terminalDirectory';
import { changeReadings, upsertReadings, type ReadingValues } from './readings';
import type { RowKind } from './rowKind';

const FIELDS = {
  terminal: TERMINAL_FIELD,
  observedAt: {
    description: 'time of the reading',
    aliases: ['timestamp', 'updated at', 'at'],
    isInstant: true,
  },
  pregateWaitMin: {
    description: 'from joining the line to the entry gate, in minutes',
    aliases: ['pregate wait', 'wait min', 'wait minutes', 'wait time', 'wait'],
  },
  turnTimeMin: {
    description: 'from the entry gate to the exit gate, in minutes',
    aliases: ['turn time', 'turn min', 'turn minutes', 'turn'],
  },
};
type Field = keyof typeof FIELDS;

interface Reading extends ReadingValues {
  terminal: TerminalIdentity;
}

const MINUTES_RANGE = { min: 0, max: 720, unitPattern: /m(in(ute)?s?)?\.?$/i };

function readMinutes(row: Row<Field>, field: Field): number | null {
  const minutes = row.getNumber(field, MINUTES_RANGE);
  return minutes === null ? null : Math.round(minutes);
}

export const terminalTimesKind: RowKind<Field, Reading> = {
  summary: 'wait and turn times that a terminal has computed itself, as a table or JSON',
  fields: FIELDS,
  requiredFields: [['terminal'], ['observedAt'], ['pregateWaitMin', 'turnTimeMin']],
  createImporter: ({ db, directory }) => ({
    parseRow: async (row) => ({
      observedAt: row.getInstant('observedAt') ?? row.rejectMissing('observedAt'),
      pregateWaitMin: readMinutes(row, 'pregateWaitMin'),
      turnTimeMin: readMinutes(row, 'turnTimeMin'),
      terminal: await directory.resolveTerminal(row),
    }),
    async saveRecords(records) {
      let changedCount = 0;
      for (const [terminalId, readings] of groupRows(records, ({ terminal }) => terminal.id)) {
        changedCount += await changeReadings(db, terminalId, (tx) =>
          upsertReadings(tx, terminalId, readings),
        );
      }
      return changedCount;
    },
  }),
};
