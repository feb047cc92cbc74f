import type { GateVerdict } from '@/contract/lot';
import type { IconName } from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';

export const VERDICT_STYLES: Record<GateVerdict, { icon: IconName; tone: Tone }> = {
  admit: { icon: 'checkmark-circle-outline', tone: 'success' },
  present: { icon: 'enter-outline', tone: 'info' },
  overstaying: { icon: 'alarm-outline', tone: 'danger' },
  unpaid: { icon: 'card-outline', tone: 'danger' },
  early: { icon: 'time-outline', tone: 'warning' },
  awaiting_approval: { icon: 'hourglass-outline', tone: 'warning' },
  ended: { icon: 'stop-circle-outline', tone: 'neutral' },
  not_booked: { icon: 'close-circle-outline', tone: 'danger' },
};
