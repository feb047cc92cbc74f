import { resolve } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { FEED_KINDS, type DeliveryReport, type FeedKind } from '@/contract/feeds';
import { instantInputSchema } from '@/contract/primitives';
import type { StorageContext } from '@/server/context';
import { importFeed, type FeedOptions } from '@/server/features/feeds/delivery';
import { getCommandFeedId, recordDelivery } from '@/server/features/feeds/health';
import { importRows } from '@/server/features/feeds/importRows';
import { ROW_KINDS } from '@/server/features/feeds/kinds/registry';
import { createZonesKind } from '@/server/features/feeds/kinds/zones';
import { parseZoneDefaults, ZONE_SETTING_FIELDS } from '@/server/features/feeds/kinds/zoneSettings';
import { openFileSource } from '@/server/features/feeds/parsing/source';
import { describeRefusal } from '@/server/features/feeds/report';
import { readSettings, serverSettingsSchema } from '@/server/settings';
import {
  addKindCommand,
  addMappingOptions,
  findTerminalId,
  toMapping,
  type MappingFlags,
} from './feedOptions';
import { createPreviewPrinter, createProgressPrinter, printReport } from './importOutput';
import { runWithStorage } from './storage';

interface ImportFlags extends MappingFlags {
  dryRun?: boolean;
  camera?: string;
  capturedAt?: Date;
  overwrite?: boolean;
}

type FileImporter = (
  context: StorageContext,
  path: string,
  flags: ImportFlags,
) => Promise<DeliveryReport>;

const timeZoneSettingsSchema = serverSettingsSchema.pick({ PORT_TIME_ZONE: true }).partial();
// npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
const npmSettingsSchema = z.object({ INIT_CWD: z.string().default('.') });

async function createOptions(context: StorageContext, flags: ImportFlags): Promise<FeedOptions> {
  const timeZone = flags.timeZone ?? readSettings(timeZoneSettingsSchema).PORT_TIME_ZONE;
  return {
    mapping: { ...toMapping(flags), timeZone },
    terminalId: await findTerminalId(context, flags),
    camera: flags.camera,
    capturedAt: flags.capturedAt,
    isDryRun: flags.dryRun,
    onRecord: flags.dryRun ? createPreviewPrinter() : undefined,
    onProgress: createProgressPrinter(),
  };
}

function createFeedImporter(kind: FeedKind): FileImporter {
  return async (context, path, flags) => {
    const options = await createOptions(context, flags);
    const source = await openFileSource(path);
    const deliver = () => importFeed(context, kind, source, options);
    if (flags.dryRun) return deliver();
    return recordDelivery(context, await getCommandFeedId(context, kind), deliver);
  };
}

const importZones: FileImporter = async (context, path, flags) => {
  const kind = createZonesKind(parseZoneDefaults({ ...flags }), flags.overwrite);
  return importRows(context, kind, await openFileSource(path), await createOptions(context, flags));
};

function addImportAction(command: Command, importFile: FileImporter): void {
  command
    .argument('<file>')
    .option('--dry-run', 'print what would be imported, and store nothing')
    .action((file: string, flags: ImportFlags) =>
      runWithStorage(async (context) => {
        const path = resolve(readSettings(npmSettingsSchema).INIT_CWD, file);
        const report = await importFile(context, path, flags);
        printReport(report, flags.dryRun);
        if (describeRefusal(report)) process.exitCode = 1;
      }),
    );
}

function parseInstant(text: string): Date {
  const instant = instantInputSchema.safeParse(text).data;
  if (!instant) throw new InvalidArgumentError('Expected an instant such as 2027-06-01T15:00Z.');
  return instant;
}

const zonesFormat = createZonesKind({});

const fieldLists = Object.entries({ ...ROW_KINDS, zones: zonesFormat }).map(
  ([kind, { fields }]) => `  ${kind}: ${Object.keys(fields).join(', ')}`,
);

export const importCommand = new Command('import')
  .description('import port data or parking zones from a file')
  .usage('<kind> <file> [options]')
  .addHelpText(
    'after',
    `
Fields ("import <kind> --help" describes them and the options):
${fieldLists.join('\n')}

Examples:
  npm run admin -- import vessels calls.csv --column name=Vessel --column eta=eta_date+eta_time --time-zone America/New_York --add-terminals --dry-run
  npm run admin -- import traffic speeds.tsv --column speedMph=Speed --time-zone America/New_York
  npm run admin -- import zones lots.geojson --column name=NAME --sizes bobtail,chassis40 --hourly-rate 5 --daily-cap 30`,
  );

for (const kind of FEED_KINDS) {
  const command = addKindCommand(importCommand, kind);
  if (kind === 'snapshots') {
    command
      .requiredOption('--camera <id>', "the camera's id in the camera list")
      .option('--captured-at <instant>', 'ISO 8601 with an offset (default: now)', parseInstant);
  }
  addImportAction(command, createFeedImporter(kind));
}

const zonesCommand = importCommand.command('zones').description(zonesFormat.summary);
addMappingOptions(zonesCommand, zonesFormat);
for (const field of Object.keys(ZONE_SETTING_FIELDS)) {
  const flag = field.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  zonesCommand.option(`--${flag} <value>`, `${field} for new zones that lack it in the file`);
}
zonesCommand.option('--overwrite', 'apply those values to existing zones too');
addImportAction(zonesCommand, importZones);
