import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineEntry } from '@/contract/bookings';
import { AppText, Section } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

function TimelineRow({ entry, isLatest }: { entry: TimelineEntry; isLatest: boolean }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center gap-1 pt-1">
        <View
          className={`h-3 w-3 rounded-full border-2 ${isLatest ? 'border-primary bg-primary' : 'border-hint'}`}
        />
        {!isLatest && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`flex-1 ${isLatest ? '' : 'pb-4'}`}>
        <AppText variant={isLatest ? 'bodyStrong' : 'body'}>
          {t(`bookings.timeline.events.${entry.event}`)}
        </AppText>
        {entry.note ? <AppText color="label">{entry.note}</AppText> : null}
        <AppText variant="caption" color="secondary">
          {formatInstant(entry.at, 'dateTime')}
        </AppText>
      </View>
    </View>
  );
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('bookings.timeline.title')}>
      <View role="list" aria-label={t('bookings.timeline.title')}>
        {entries.map((entry, index) => (
          <TimelineRow key={index} entry={entry} isLatest={index === entries.length - 1} />
        ))}
      </View>
    </Section>
  );
}
