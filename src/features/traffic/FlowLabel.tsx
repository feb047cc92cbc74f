import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import type { TrafficFlow } from '@/contract/traffic';
import { AppText } from '@/src/components/common';
import { FLOW_STYLES } from './flowStyles';

/** A sample of the map's line for `flow`, and its name. */
export function FlowLabel({ flow }: { flow: TrafficFlow }) {
  const { t } = useTranslation();
  const { color, width, isDashed } = FLOW_STYLES[flow];
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={20} height={8}>
        <Line
          x1={width / 2}
          x2={20 - width / 2}
          y1={4}
          y2={4}
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeDasharray={isDashed ? [2, 5] : undefined}
        />
      </Svg>
      <AppText variant="caption" color="label">
        {t(`traffic.flow.${flow}`)}
      </AppText>
    </View>
  );
}
