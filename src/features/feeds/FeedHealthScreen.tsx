import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FeedHealth, FeedStatus } from '@/contract/feeds';
import { useListFeedHealthQuery } from '@/src/api/feeds';
import {
  AppText,
  Badge,
  Banner,
  Card,
  DetailRow,
  EmptyState,
  QueryList,
  Screen,
  type IconName,
} from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';
import { useFormat } from '@/src/hooks/useFormat';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';

const STATUS_STYLES: Record<FeedStatus, { tone: Tone; icon: IconName; rank: number }> = {
  failing: { tone: 'danger', icon: 'alert-circle-outline', rank: 0 },
  stale: { tone: 'warning', icon: 'time-outline', rank: 1 },
  partial: { tone: 'warning', icon: 'warning-outline', rank: 2 },
  waiting: { tone: 'neutral', icon: 'hourglass-outline', rank: 3 },
  ok: { tone: 'success', icon: 'checkmark-circle-outline', rank: 4 },
};

function sortByUrgency(feeds: FeedHealth[]): FeedHealth[] {
  return [...feeds].sort(
    (left, right) => STATUS_STYLES[left.status].rank - STATUS_STYLES[right.status].rank,
  );
}

function FeedCard({ feed }: { feed: FeedHealth }) {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormat();
  const now = useServerNow();
  const { status, lastDelivery, lastError } = feed;
  const { tone, icon } = STATUS_STYLES[status];
  const sourceName = feed.source === 'command' ? t('feeds.commandSource') : feed.name;
  const isErrorCurrent = status === 'failing' || status === 'partial';

  return (
    <Card>
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
        <View className="grow basis-1/2">
          <AppText variant="title">{t(`feeds.kind.${feed.kind}`)}</AppText>
          <AppText variant="caption" color="secondary">
            {[sourceName, feed.terminalName].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Badge tone={tone} icon={icon} label={t(`feeds.status.${status}`)} />
      </View>
      <DetailRow
        label={t('feeds.lastDelivery')}
        value={lastDelivery ? formatAge(lastDelivery.at, now) : t('feeds.never')}
      />
      {lastDelivery && (
        <DetailRow label={t('feeds.accepted')} value={formatNumber(lastDelivery.acceptedCount)} />
      )}
      {lastDelivery && lastDelivery.rejectedCount > 0 && (
        <DetailRow
          label={t('feeds.rejected')}
          value={formatNumber(lastDelivery.rejectedCount)}
          valueColor="danger"
        />
      )}
      {lastError && (
        <Banner
          tone={isErrorCurrent ? tone : 'neutral'}
          title={t('feeds.lastError', { age: formatAge(lastError.at, now) })}
          message={lastError.message}
        />
      )}
    </Card>
  );
}

export function FeedHealthScreen() {
  const { t } = useTranslation();
  const query = useListFeedHealthQuery();
  usePolling(query);
  return (
    <Screen title={t('feeds.title')} fetchedAt={query.fulfilledTimeStamp}>
      <QueryList
        query={query}
        selectItems={sortByUrgency}
        getKey={(feed) => feed.id}
        renderItem={(feed) => <FeedCard feed={feed} />}
        empty={
          <EmptyState
            icon="pulse-outline"
            title={t('feeds.empty.title')}
            description={t('feeds.empty.description')}
          />
        }
      />
    </Screen>
  );
}
