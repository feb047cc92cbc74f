import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { and, eq, lt } from 'drizzle-orm';
import { getPortHourStart, toInstant, toPortDate } from '@/contract/rules/portTime';
import { notices } from '@/server/features/notices/tables';
import { joinWaitlist } from '@/server/features/waitlist/membership';
import { DEMO_LOGINS } from '../logins';
import { DISPATCHER } from './accounts';
import { runPaymentJobs } from './paymentJobs';
import { getUserId, getZoneId } from './records';
import type { SeedContext, SeedStep } from './step';
import { DEMO_ZONES } from './zones';

const UNREAD_NOTICE_HOURS = 2;

async function joinWaitlistForTonight(context: SeedContext): Promise<void> {
  const now = context.clock.now();
  const timeZone = context.settings.PORT_TIME_ZONE;
  const start = max([
    toInstant(toPortDate(now, timeZone), '22:00', timeZone),
    addHours(getPortHourStart(now, timeZone), 2),
  ]);
  await joinWaitlist(context, await getUserId(context, DISPATCHER), {
    zoneId: await getZoneId(context, DEMO_ZONES.cannery),
    start,
    end: addHours(start, 8),
    equipment: 'chassis20',
    power: 'none',
  });
}

async function markOldNoticesRead(context: SeedContext): Promise<void> {
  const now = context.clock.now();
  const isOld = lt(notices.createdAt, subHours(now, UNREAD_NOTICE_HOURS));
  for (const login of DEMO_LOGINS) {
    const isOwn = eq(notices.userId, await getUserId(context, login));
    await context.db.update(notices).set({ readAt: now }).where(and(isOwn, isOld));
  }
}

export function listFinalSteps(at: Date): SeedStep[] {
  return [joinWaitlistForTonight, markOldNoticesRead, runPaymentJobs].map((run) => ({ at, run }));
}
