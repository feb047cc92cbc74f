import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import type { TimeWindow } from '@/contract/rules/portTime';
import { OFFER_MINUTES } from '@/contract/waitlist';
import { enqueueJobs } from '@/server/jobs/job';
import { addLedgerDeltas } from '../capacity/ledger';
import { addToCounts } from '../capacity/quarters';
import type { CapacityScope } from '../capacity/scope';
import { countFreeSpaces, loadDetailedUsage } from '../capacity/usage';
import { createNotices } from '../notices/createNotices';
import { findZoneMismatch } from '../zones/eligibility';
import { getZone } from '../zones/queries';
import type { ZoneRow } from '../zones/tables';
import { buildEntryNotice } from './entryNotices';
import { autoBookJob } from './jobs';
import { isWaitingEntry, waitlistEntries, type WaitlistRow } from './tables';

type Candidate = Pick<WaitlistRow, 'id' | 'start' | 'end' | 'equipment' | 'power'>;

function getEnclosingWindow(windows: TimeWindow[]): TimeWindow {
  return { start: min(windows.map(({ start }) => start)), end: max(windows.map(({ end }) => end)) };
}

function listCandidates(
  { tx, now }: CapacityScope,
  zoneId: string,
  freed: TimeWindow,
): Promise<Candidate[]> {
  const { id, start, end, equipment, power } = waitlistEntries;
  // Two stays compete when they touch the same quarter hour, even if they do not overlap.
  const freedStart = addMinutes(freed.start, -15);
  const freedEnd = addMinutes(freed.end, 15);
  return tx
    .select({ id, start, end, equipment, power })
    .from(waitlistEntries)
    .where(
      and(
        isWaitingEntry,
        or(isNull(waitlistEntries.zoneId), eq(waitlistEntries.zoneId, zoneId)),
        lt(start, freedEnd),
        gt(end, freedStart),
        gt(waitlistEntries.expiresAt, now),
      ),
    )
    .orderBy(waitlistEntries.sequence);
}

/** Resolves with undefined when the entry has meanwhile left or been offered another zone. */
async function markOffered(
  { tx, now }: CapacityScope,
  candidate: Candidate,
  zone: ZoneRow,
): Promise<WaitlistRow | undefined> {
  const offerEnd = addMinutes(now, OFFER_MINUTES);
  // A request cannot be made after its start, nor any stay booked after its end.
  const expiresAt = min([offerEnd, zone.mode === 'approval' ? candidate.start : candidate.end]);
  const [entry] = await tx
    .update(waitlistEntries)
    .set({ status: 'offered', offeredZoneId: zone.id, expiresAt, updatedAt: now })
    .where(and(eq(waitlistEntries.id, candidate.id), isWaitingEntry))
    .returning();
  return entry;
}

/** Offers a zone's free spaces, oldest fitting entry first. The caller holds the ledger lock. */
export async function offerFreeSpaces(
  scope: CapacityScope,
  zoneId: string,
  freedWindows: TimeWindow[],
): Promise<void> {
  const { tx, now } = scope;
  const candidates = await listCandidates(scope, zoneId, getEnclosingWindow(freedWindows));
  if (candidates.length === 0) return;

  const zone = await getZone(tx, zoneId);
  const usage = await loadDetailedUsage(tx, zone, getEnclosingWindow(candidates), now);
  const deltasByDay = new Map<number, number[]>();
  const offered: WaitlistRow[] = [];
  for (const candidate of candidates) {
    if (findZoneMismatch(zone, candidate, now) || countFreeSpaces(usage, candidate) === 0) continue;
    const entry = await markOffered(scope, candidate, zone);
    if (!entry) continue;
    addToCounts(usage.countsByDay, entry, 1);
    addToCounts(deltasByDay, entry, 1);
    offered.push(entry);
  }
  if (offered.length === 0) return;

  addLedgerDeltas(tx, zoneId, deltasByDay);
  createNotices(
    scope,
    offered.map((entry) => buildEntryNotice('waitlist_offer', entry, zone)),
  );
  await enqueueJobs(
    tx,
    autoBookJob,
    offered.filter(({ autoBook }) => autoBook).map(({ id }) => ({ entryId: id })),
  );
}
