import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RoadSegment, TrafficFlow } from '@/contract/traffic';
import { AppText } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { FlowLabel } from './FlowLabel';

const MAX_LISTED_ROADS = 30;
const FLOW_RANKS: Record<TrafficFlow, number> = { jammed: 0, slow: 1, free: 2, unknown: 3 };

function compareBySlowness(left: RoadSegment, right: RoadSegment): number {
  return (
    FLOW_RANKS[left.flow] - FLOW_RANKS[right.flow] || (left.speedKph ?? 0) - (right.speedKph ?? 0)
  );
}

/** The map's lines as text, for a screen reader or a phone that cannot load map tiles. */
export function RoadList({ segments }: { segments: RoadSegment[] }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormat();
  const slowestSegments = [...segments].sort(compareBySlowness).slice(0, MAX_LISTED_ROADS);
  return (
    <>
      {segments.length > MAX_LISTED_ROADS && (
        <AppText variant="caption" color="secondary">
          {t('traffic.slowestRoads', { shown: MAX_LISTED_ROADS, total: segments.length })}
        </AppText>
      )}
      <View role="list" tabIndex={0} className="gap-4">
        {slowestSegments.map(({ id, name, code, flow, speedKph }) => (
          <View key={id} accessible role="listitem" className="flex-row items-center gap-3">
            <View className="flex-1 gap-0.5">
              <AppText variant="bodyStrong">{name || code}</AppText>
              <FlowLabel flow={flow} />
            </View>
            {flow !== 'unknown' && <AppText variant="row">{formatSpeed(speedKph)}</AppText>}
          </View>
        ))}
      </View>
    </>
  );
}
