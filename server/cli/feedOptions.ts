import { InvalidArgumentError, Option, type Command } from 'commander';
import type { FeedKind } from '@/contract/feeds';
import { toSearchText } from '@/contract/rules/searchText';
import type { StorageContext } from '@/server/context';
import { ROW_KINDS } from '@/server/features/feeds/kinds/registry';
import type { RowKind } from '@/server/features/feeds/kinds/rowKind';
import { DATE_ORDERS, DECIMAL_MARKS, type FeedMapping } from '@/server/features/feeds/mapping';
import { createRowLayout, type RowFormat } from '@/server/features/feeds/parsing/columns';
import { loadTerminalIndex } from '@/server/features/feeds/terminalDirectory';
import { OperatorError } from '@/server/OperatorError';
import { timeZoneSchema } from '@/server/settings';

export interface MappingFlags extends Omit<FeedMapping, 'columns'> {
  column?: Record<string, string>;
  terminal?: string;
}

const FIELD_NAME_WIDTH = 20;

function addColumn(text: string, columns: Record<string, string> = {}): Record<string, string> {
  const [, field, header] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  if (!field || !header)
    throw new InvalidArgumentError('Expected FIELD=HEADER, as in name=Vessel.');
  return { ...columns, [field]: header };
}

function parseTimeZone(text: string): string {
  if (timeZoneSchema.safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected an IANA time zone, such as America/New_York.');
}

function describeFields({ fields, requiredFields }: RowFormat): string {
  const lines = Object.entries(fields).map(([field, { description, aliases }]) => {
    const aliasLine = aliases
      ? `\n  ${' '.repeat(FIELD_NAME_WIDTH)}also: ${aliases.join(', ')}`
      : '';
    return `  ${field.padEnd(FIELD_NAME_WIDTH)}${description}${aliasLine}`;
  });
  return [
    '\nFields (a header that matches one, in any case or spacing, needs no --column):',
    ...lines,
    `\nRequired: ${requiredFields.map((group) => group.join(' or ')).join('; ')}`,
  ].join('\n');
}

const createTerminalOption = () =>
  new Option('--terminal <name>', 'accept data for this terminal only, by its name or code');

/** Adds the flags that apply to `format`, and lists its fields in the help. */
export function addMappingOptions(command: Command, format: RowKind): Command {
  command.option(
    '--column <field=header>',
    'read a field from this column; a+b joins two columns (repeatable)',
    addColumn,
  );
  if (Object.values(format.fields).some(({ isInstant }) => isInstant)) {
    command
      .option('--time-zone <zone>', 'zone of local times (default: PORT_TIME_ZONE)', parseTimeZone)
      .addOption(new Option('--date-order <order>', 'how to read 01/02/2027').choices(DATE_ORDERS));
  }
  command.addOption(
    new Option('--decimal-mark <mark>', 'how to read 1,250').choices(DECIMAL_MARKS),
  );
  if ('terminal' in format.fields) {
    command
      .addOption(createTerminalOption().conflicts('addTerminals'))
      .option('--add-terminals', 'create the terminals that rows name');
  }
  if (format.replaceSummary) {
    command.option('--replace', `the list is complete: remove ${format.replaceSummary}`);
  }
  return command.addHelpText('after', describeFields(format));
}

/** Adds to `parent` a subcommand for `kind`, with its mapping flags. */
export function addKindCommand(parent: Command, kind: FeedKind): Command {
  const command = parent.command(kind);
  return kind === 'snapshots'
    ? command.description("a camera's current JPEG").addOption(createTerminalOption())
    : addMappingOptions(command.description(ROW_KINDS[kind].summary), ROW_KINDS[kind]);
}

/** Refuses a `--column` flag that names a field which `format` lacks. */
export function toMapping(flags: MappingFlags, format?: RowFormat): FeedMapping {
  const { column, timeZone, dateOrder, decimalMark, addTerminals, replace } = flags;
  const columns = column && format ? createRowLayout(format, column).columns : column;
  return { columns, timeZone, dateOrder, decimalMark, addTerminals, replace };
}

export async function findTerminalId(
  { db }: StorageContext,
  { terminal: name }: MappingFlags,
): Promise<string | undefined> {
  if (name === undefined) return undefined;
  const index = await loadTerminalIndex(db);
  const terminal = index.get(toSearchText(name));
  if (terminal) return terminal.id;
  const names = [...new Set(index.values())].map((known) => known.name);
  throw new OperatorError(
    `Terminal "${name}" is unknown. Terminals: ${names.join(', ') || 'none'}.`,
  );
}
