import { max } from 'date-fns/max';
import { and, inArray, lte } from 'drizzle-orm';
import { toSearchText } from '@/contract/rules/searchText';
import { vesselCalls, type VesselCallRow } from '@/server/features/vessels/tables';
import { MAX_LIST_ROWS } from '../limits';
import { RowError } from '../parsing/errors';
import type { Row } from '../parsing/Row';
import { TERMINAL_FIELD, type TerminalIdentity } from '../terminalDirectory';
import { upsertRows } from '../upsertRows';
import { createDuplicateCheck, type ImportScope, type RowKind } from './rowKind';

const FIELDS = {
  name: {
    description: "the vessel's name",
    aliases: ['vessel', 'vessel name', 'ship', 'ship name'],
  },
  voyage: {
    description: 'tells apart the calls of one vessel',
    aliases: ['voyage number', 'voyage no', 'in voyage', 'inbound voyage'],
  },
  terminal: TERMINAL_FIELD,
  berth: { description: 'the berth, when assigned' },
  eta: { description: 'estimated arrival', aliases: ['estimated arrival'], isInstant: true },
  etd: { description: 'estimated departure', aliases: ['estimated departure'], isInstant: true },
  ata: { description: 'actual arrival at the berth', aliases: ['actual arrival'], isInstant: true },
  atd: { description: 'actual departure', aliases: ['actual departure'], isInstant: true },
  observedAt: { description: 'when the schedule was issued; defaults to now', isInstant: true },
};
type Field = keyof typeof FIELDS;

type CallTimes = Pick<VesselCallRow, 'eta' | 'etd' | 'ata' | 'atd'>;

interface VesselCall extends CallTimes, Pick<VesselCallRow, 'name' | 'voyage' | 'berth'> {
  terminal: TerminalIdentity;
  observedAt?: Date;
}

function readTimes(row: Row<Field>): CallTimes {
  const eta = row.getInstant('eta', { allowsDateOnly: true, allowsFuture: true });
  const etd = row.getInstant('etd', { allowsDateOnly: true, allowsFuture: true });
  const ata = row.getInstant('ata', { allowsDateOnly: true });
  const atd = row.getInstant('atd', { allowsDateOnly: true });
  if (!eta && !etd && !ata && !atd) throw new RowError('eta, etd, ata and atd are all empty');
  return { eta, etd, ata, atd };
}

async function saveCalls(
  { db, clock, presentFields }: ImportScope,
  calls: VesselCall[],
  getRecency: (alias: string) => string,
): Promise<number> {
  const now = clock.now();
  const rows = calls.map(({ terminal, observedAt = now, ...call }) => ({
    ...call,
    searchName: toSearchText(call.name),
    terminalId: terminal.id,
    hasAtaField: presentFields.has('ata') || call.ata !== null,
    hasAtdField: presentFields.has('atd') || call.atd !== null,
    observedAt,
  }));
  const upsertCalls = (uncomparedColumns: 'observedAt'[]) =>
    upsertRows(db, vesselCalls, rows, {
      key: ['searchName', 'voyage', 'terminalId'],
      getRecency,
      uncomparedColumns,
    });
  const changedCount = await upsertCalls(['observedAt']);
  // A call that is repeated without change is still confirmed as current.
  await upsertCalls([]);
  return changedCount;
}

function getCallKey(name: string, voyage: string, terminalId: string): string {
  return [toSearchText(name), voyage, terminalId].join('\n');
}

async function removeOtherCalls({ db, clock }: ImportScope, calls: VesselCall[]): Promise<number> {
  const keys = new Set(
    calls.map(({ name, voyage, terminal }) => getCallKey(name, voyage, terminal.id)),
  );
  const terminalIds = [...new Set(calls.map(({ terminal }) => terminal.id))];
  const issuedAt = max(calls.map(({ observedAt }) => observedAt ?? clock.now()));
  const storedCalls = await db
    .select()
    .from(vesselCalls)
    .where(
      and(inArray(vesselCalls.terminalId, terminalIds), lte(vesselCalls.observedAt, issuedAt)),
    );
  const omittedIds = storedCalls
    .filter(({ name, voyage, terminalId }) => !keys.has(getCallKey(name, voyage, terminalId)))
    .map(({ id }) => id);
  await db.delete(vesselCalls).where(inArray(vesselCalls.id, omittedIds));
  return omittedIds.length;
}

const getIssueTime = (alias: string) => `${alias}.observed_at`;

/** Without an issue time, a row that lacks a stored actual time must be the older one. */
const getProgress = (alias: string) => `(${alias}.atd is not null, ${alias}.ata is not null)`;

export const vesselsKind: RowKind<Field, VesselCall> = {
  summary: 'vessel calls, as a table or JSON',
  fields: FIELDS,
  requiredFields: [['name'], ['terminal'], ['eta', 'etd', 'ata']],
  maxRows: MAX_LIST_ROWS,
  replaceSummary: 'other calls at the terminals that it names',
  createImporter(scope) {
    const checkDuplicate = createDuplicateCheck(
      'name, voyage (--column voyage=HEADER) and terminal',
    );
    return {
      async parseRow(row) {
        const name = row.getText('name', 80) ?? row.rejectMissing('name');
        if (toSearchText(name) === '') row.rejectValue('name', 'has no letters or digits');
        const voyage = row.getIdentifier('voyage')?.toUpperCase() ?? '';
        const berth = row.getIdentifier('berth');
        const times = readTimes(row);
        const observedAt = row.getInstant('observedAt') ?? undefined;
        const terminal = await scope.directory.resolveTerminal(row);
        const call = { name, voyage, terminal, berth, ...times, observedAt };
        const key = [getCallKey(name, voyage, terminal.id), observedAt?.getTime()].join('\n');
        checkDuplicate(row, key, call);
        return call;
      },
      async saveRecords(calls) {
        const datedCalls = calls.filter(({ observedAt }) => observedAt);
        const undatedCalls = calls.filter(({ observedAt }) => !observedAt);
        return (
          (await saveCalls(scope, datedCalls, getIssueTime)) +
          (await saveCalls(scope, undatedCalls, getProgress))
        );
      },
      removeOthers: (calls) => removeOtherCalls(scope, calls),
    };
  },
};
