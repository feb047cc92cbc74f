import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '@/contract/lot';
import { useListApprovalsInfiniteQuery } from '@/src/api/lot';
import { AppText, EmptyState, PortTimeNote, QueryList, Screen } from '@/src/components/common';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import { ApprovalCard } from './ApprovalCard';
import { RejectSheet } from './RejectSheet';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = useListApprovalsInfiniteQuery({ query: {} });
  usePolling(query);
  // Held here, so that the sheet outlives a card that a refetch removes.
  const [rejection, setRejection] = useState<{ approval: Approval; isOpen: boolean }>();
  const totalCount = query.currentData?.pages[0]?.totalCount ?? 0;

  return (
    <Screen title={t('approvals.title')} fetchedAt={query.fulfilledTimeStamp}>
      <QueryList
        query={query}
        getKey={({ bookingId }) => bookingId}
        header={
          totalCount > 0 && (
            <AppText color="secondary">{t('approvals.summary', { count: totalCount })}</AppText>
          )
        }
        renderItem={(approval) => (
          <ApprovalCard
            approval={approval}
            now={now}
            onReject={() => setRejection({ approval, isOpen: true })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('approvals.empty.title')}
            description={t('approvals.empty.description')}
          />
        }
        footer={<PortTimeNote />}
      />
      {rejection && (
        <RejectSheet
          key={rejection.approval.bookingId}
          {...rejection}
          onClose={() => setRejection((current) => current && { ...current, isOpen: false })}
        />
      )}
    </Screen>
  );
}
