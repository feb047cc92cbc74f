import { getGateState, listOpenWindows, formatGateHours } from '@/contract/rules/gateHours';
import type { TimeWindow } from '@/contract/rules/portTime';
import type { Terminal, TerminalNotice, TerminalStatus } from '@/contract/terminals';
import type { TerminalReadingRow, TerminalRow } from './tables';
import { getMinuteStart } from './versions';

function findActiveNotice(terminal: TerminalRow, now: Date): TerminalNotice | null {
  if (!terminal.noticeExpiresAt || terminal.noticeExpiresAt <= now) return null;
  return {
    text: terminal.noticeText,
    textEs: terminal.noticeTextEs,
    status: terminal.noticeStatus,
    expiresAt: terminal.noticeExpiresAt.toISOString(),
  };
}

/** The coming open periods, less the time for which staff have closed the terminal. */
export function listTerminalOpenWindows(
  terminal: TerminalRow,
  now: Date,
  timeZone: string,
): TimeWindow[] {
  const notice = findActiveNotice(terminal, now);
  const from = notice?.status === 'closed' ? new Date(notice.expiresAt) : getMinuteStart(now);
  return listOpenWindows(terminal.gateHours, from, timeZone);
}

/** One time alone is a lower bound of the total: it can show congestion but not its absence. */
function getMeasuredStatus(
  { busyAboveMin, severeAboveMin }: TerminalRow,
  times: Pick<Terminal, 'pregateWaitMin' | 'turnTimeMin' | 'totalMin'>,
): TerminalStatus | null {
  const lowerBoundMin = times.totalMin ?? times.pregateWaitMin ?? times.turnTimeMin ?? 0;
  if (lowerBoundMin > severeAboveMin) return 'severe';
  if (lowerBoundMin > busyAboveMin) return 'busy';
  return times.totalMin === null ? null : 'normal';
}

export function toTerminal(
  terminal: TerminalRow,
  reading: TerminalReadingRow | null,
  now: Date,
  timeZone: string,
): Terminal {
  const pregateWaitMin = reading?.pregateWaitMin ?? null;
  const turnTimeMin = reading?.turnTimeMin ?? null;
  const totalMin =
    pregateWaitMin === null || turnTimeMin === null ? null : pregateWaitMin + turnTimeMin;
  const times = { pregateWaitMin, turnTimeMin, totalMin };
  const notice = findActiveNotice(terminal, now);
  const gate = getGateState(listTerminalOpenWindows(terminal, now, timeZone), now);
  return {
    id: terminal.id,
    name: terminal.name,
    code: terminal.code,
    ...times,
    // An override that outlasts the shift must not send drivers to a closed gate.
    status: gate.isOpen ? (notice?.status ?? getMeasuredStatus(terminal, times)) : 'closed',
    hours: formatGateHours(terminal.gateHours ?? [], 'en'),
    opensAt: gate.opensAt?.toISOString() ?? null,
    closesAt: gate.closesAt?.toISOString() ?? null,
    notice,
    updatedAt: reading?.observedAt.toISOString() ?? null,
  };
}
