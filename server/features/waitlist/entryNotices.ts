import type { WaitlistNoticePayload } from '@/contract/noticePayload';
import type { NewNotice } from '../notices/createNotices';
import type { ZoneRow } from '../zones/tables';
import type { WaitlistRow } from './tables';

export function buildEntryNotice(
  kind: WaitlistNoticePayload['kind'],
  entry: WaitlistRow,
  offeredZone: ZoneRow | undefined,
): NewNotice {
  return {
    userId: entry.userId,
    payload: {
      kind,
      waitlistEntryId: entry.id,
      start: entry.start.toISOString(),
      end: entry.end.toISOString(),
      offer: offeredZone && {
        zoneId: offeredZone.id,
        zoneName: offeredZone.name,
        expiresAt: entry.expiresAt.toISOString(),
      },
    },
  };
}
