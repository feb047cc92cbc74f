import type { FeedKind } from '@/contract/feeds';
import { camerasKind } from './cameras';
import { gateVisitsKind } from './gateVisits';
import type { RowKind } from './rowKind';
import { terminalTimesKind } from './terminalTimes';
import { trafficKind } from './traffic';
import { vesselsKind } from './vessels';
import { weatherKind } from './weather';

export type RowFeedKind = Exclude<FeedKind, 'snapshots'>;

export const ROW_KINDS: Record<RowFeedKind, RowKind> = {
  vessels: vesselsKind,
  weather: weatherKind,
  traffic: trafficKind,
  cameras: camerasKind,
  'gate-visits': gateVisitsKind,
  'terminal-times': terminalTimesKind,
};
