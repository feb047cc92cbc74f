import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WaitlistEntry } from '@/contract/waitlist';
import { AppText } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { IconLine } from './IconLine';

interface EntryCriteriaProps {
  /** Null for any matching zone. */
  zoneName: string | null;
  criteria: Pick<WaitlistEntry, 'start' | 'end' | 'equipment' | 'power'>;
}

export function EntryCriteria({ zoneName, criteria }: EntryCriteriaProps) {
  const { t } = useTranslation();
  const { formatStay } = useFormat();
  const { equipment, power } = criteria;
  return (
    <View className="gap-2">
      <AppText variant="title">{zoneName ?? t('waitlist.anyZone')}</AppText>
      <IconLine icon="calendar-outline" text={formatStay(criteria)} />
      <IconLine
        icon="cube-outline"
        text={`${t(`truck.equipment.${equipment}`)} · ${t(`truck.power.${power}`)}`}
      />
    </View>
  );
}
