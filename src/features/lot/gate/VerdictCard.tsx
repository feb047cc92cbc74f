import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GateBooking, GateVerdict } from '@/contract/lot';
import { AppText, Card, Icon } from '@/src/components/common';
import { TONES } from '@/src/constants/colors';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useTheme } from '@/src/providers/ThemeProvider';
import { TruckSummary } from '../TruckSummary';
import { useVerdictDetail } from './useVerdictDetail';
import { VERDICT_STYLES } from './verdictStyles';

export function VerdictPanel({ verdict, detail }: { verdict: GateVerdict; detail: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = VERDICT_STYLES[verdict];
  return (
    <View
      testID="verdict"
      aria-live="polite"
      className="flex-row items-center gap-3 px-4 py-5"
      style={{ backgroundColor: colors[TONES[tone].color] }}
    >
      <Icon name={icon} size={48} color="background" />
      <View className="flex-1">
        <AppText variant="figure" color="background">
          {t(`gate.verdicts.${verdict}`)}
        </AppText>
        <AppText color="background">{detail}</AppText>
      </View>
    </View>
  );
}

interface VerdictCardProps {
  booking: GateBooking;
  footer?: ReactNode;
  onPress?: () => void;
}

export function VerdictCard({ booking, ...cardProps }: VerdictCardProps) {
  const detail = useVerdictDetail(booking, useServerNow());
  return (
    <Card isPadded={false} {...cardProps}>
      <VerdictPanel verdict={booking.verdict} detail={detail} />
      <View className="p-4">
        <TruckSummary isLarge booking={booking} />
      </View>
    </Card>
  );
}
