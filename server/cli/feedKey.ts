import { Command } from 'commander';
import { FEED_KINDS, type FeedHealth, type FeedKind } from '@/contract/feeds';
import { createLineSchema, idSchema } from '@/contract/primitives';
import type { StorageContext } from '@/server/context';
import { listFeedHealth } from '@/server/features/feeds/health';
import { createFeedKey, revokeFeedKey } from '@/server/features/feeds/keys';
import { ROW_KINDS } from '@/server/features/feeds/kinds/registry';
import { OperatorError } from '@/server/OperatorError';
import { addKindCommand, findTerminalId, toMapping, type MappingFlags } from './feedOptions';
import { runWithStorage } from './storage';

const MAX_NAME_LENGTH = 80;

interface CreateFlags extends MappingFlags {
  name: string;
}

async function createKey(
  context: StorageContext,
  kind: FeedKind,
  flags: CreateFlags,
): Promise<void> {
  const name = createLineSchema(MAX_NAME_LENGTH).safeParse(flags.name).data;
  if (!name) throw new OperatorError(`--name must have 1 to ${MAX_NAME_LENGTH} characters.`);
  const { feed, key } = await createFeedKey(context, {
    kind,
    name,
    terminalId: await findTerminalId(context, flags),
    mapping: kind === 'snapshots' ? {} : toMapping(flags, ROW_KINDS[kind]),
  });
  // Standard output holds the key alone, so that a script can capture it.
  console.error(`Created feed ${feed.id}. Its key is shown only once.`);
  console.error(`Send it to POST /api/feeds/${kind} as "Authorization: Bearer KEY".`);
  console.log(key);
}

function formatFeed({
  id,
  kind,
  name,
  terminalName,
  status,
  lastDelivery,
  lastError,
}: FeedHealth): string {
  const counts =
    lastDelivery &&
    `${lastDelivery.acceptedCount} accepted, ${lastDelivery.rejectedCount} rejected`;
  return [
    `${id}  ${kind}  ${name}${terminalName ? ` (${terminalName} only)` : ''}: ${status}`,
    lastDelivery && `  last delivery ${lastDelivery.at}: ${counts}`,
    lastError && `  last error ${lastError.at}: ${lastError.message}`,
  ]
    .filter(Boolean)
    .join('\n');
}

async function listKeys(context: StorageContext): Promise<void> {
  const feeds = (await listFeedHealth(context)).filter(({ source }) => source === 'key');
  console.log(feeds.map(formatFeed).join('\n') || 'There are no active feed keys.');
}

async function revokeKey(context: StorageContext, idText: string): Promise<void> {
  const id = idSchema.safeParse(idText).data;
  if (!id) throw new OperatorError('Expected a feed id, as shown by "feed-key list".');
  const feed = await revokeFeedKey(context, id);
  console.log(`Revoked the ${feed.kind} key "${feed.name}".`);
}

export const feedKeyCommand = new Command('feed-key').description(
  'manage the keys with which sources push data',
);

const createCommand = feedKeyCommand
  .command('create')
  .description('create a key for one kind of data, and store how to read its deliveries')
  .usage('<kind> [options]');
for (const kind of FEED_KINDS) {
  addKindCommand(createCommand, kind)
    .option('--name <name>', 'the label that staff see in Feed health', kind)
    .action((flags: CreateFlags) => runWithStorage((context) => createKey(context, kind, flags)));
}

feedKeyCommand
  .command('list')
  .description('list active keys with their last delivery and last error')
  .action(() => runWithStorage(listKeys));

feedKeyCommand
  .command('revoke <id>')
  .description('revoke a key at once')
  .action((id: string) => runWithStorage((context) => revokeKey(context, id)));
