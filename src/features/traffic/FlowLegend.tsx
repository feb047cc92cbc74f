import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRAFFIC_FLOWS, type Traffic } from '@/contract/traffic';
import { AppText, Button, Sheet, UpdateTime } from '@/src/components/common';
import { FlowLabel } from './FlowLabel';
import { RoadList } from './RoadList';

export function FlowLegend({ traffic }: { traffic: Traffic }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  if (traffic.items.length === 0) return <AppText color="secondary">{t('traffic.empty')}</AppText>;

  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-1">
        {TRAFFIC_FLOWS.map((flow) => (
          <FlowLabel key={flow} flow={flow} />
        ))}
      </View>
      <View className="-mb-3 -mr-3 flex-row flex-wrap items-center justify-between pt-1">
        <View className="grow basis-32 py-1">
          <UpdateTime observedAt={traffic.updatedAt} />
        </View>
        <Button variant="text" label={t('traffic.roads')} onPress={() => setIsListOpen(true)} />
      </View>
      <Sheet title={t('traffic.roads')} isOpen={isListOpen} onClose={() => setIsListOpen(false)}>
        <RoadList segments={traffic.items} />
      </Sheet>
    </View>
  );
}
