import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notice } from '@/contract/notices';
import { useListNoticesInfiniteQuery, useMarkNoticesReadMutation } from '@/src/api/notices';
import { Banner, EmptyState, PortTimeNote, QueryList, Screen } from '@/src/components/common';
import { useFindParkingAction } from '@/src/hooks/useFindParkingAction';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useSettings } from '@/src/hooks/useSettings';
import { NoticeRow } from './NoticeRow';
import { PushDeniedBanner } from './PushDeniedBanner';
import { useOpenNotice } from './useOpenNotice';
import { usePushPermission } from './usePushPermission';

/** New notices stay highlighted until the inbox closes. One that was never loaded stays unread. */
function useMarkReadOnUnmount(notices: Notice[]): void {
  const [markRead] = useMarkNoticesReadMutation();
  const markLoadedNotices = useEffectEvent(() => {
    const newestUnread = notices.find(({ readAt }) => readAt === null);
    if (newestUnread)
      void markRead({ params: { id: newestUnread.id }, body: { scope: 'earlier' } });
  });
  useEffect(() => () => markLoadedNotices(), []);
}

function InboxHeader({ now }: { now: Date }) {
  const { t } = useTranslation();
  const { formatZoneIfDifferent } = useFormat();
  const { permission, requestPermission } = usePushPermission();
  const isPushOff = permission === 'denied' || permission === 'undetermined';

  if (!isPushOff && !formatZoneIfDifferent(now)) return null;
  return (
    <View className="gap-3 border-b border-border px-4 py-3">
      <PushDeniedBanner />
      {permission === 'undetermined' && (
        <Banner
          tone="neutral"
          icon="notifications-outline"
          message={t('notices.pushPrompt.message')}
          action={{ label: t('notices.pushPrompt.action'), onPress: requestPermission }}
        />
      )}
      <PortTimeNote />
    </View>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const findParkingAction = useFindParkingAction();
  const { language } = useSettings();
  const now = useServerNow();
  const openNotice = useOpenNotice();
  const query = useListNoticesInfiniteQuery({ query: { language } });
  useMarkReadOnUnmount(query.currentData?.pages.flatMap(({ items }) => items) ?? []);

  return (
    <Screen title={t('notices.title')} fetchedAt={query.fulfilledTimeStamp}>
      <QueryList
        variant="rows"
        query={query}
        getKey={({ id }) => id}
        header={<InboxHeader now={now} />}
        renderItem={(notice) => (
          <NoticeRow
            notice={notice}
            now={now}
            onPress={() => openNotice(notice.id, notice.target)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notices.empty.title')}
            description={t('notices.empty.description')}
            action={findParkingAction}
          />
        }
      />
    </Screen>
  );
}
