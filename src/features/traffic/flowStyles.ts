import type { TrafficFlow } from '@/contract/traffic';

interface FlowStyle {
  color: string;
  width: number;
  isDashed?: boolean;
}

/**
 * The theme's status colors are darkened for text and look alike as thin lines, so the map has its
 * own. Width repeats the meaning for users who cannot tell the colors apart.
 */
export const FLOW_STYLES: Record<TrafficFlow, FlowStyle> = {
  free: { color: '#1F9D55', width: 3 },
  slow: { color: '#E08600', width: 5 },
  jammed: { color: '#D92D30', width: 8 },
  unknown: { color: '#858C99', width: 3, isDashed: true },
};
