import { MINUTE_MS } from '@/contract/rules/portTime';
import { useCountApprovalsQuery } from '@/src/api/lot';
import { CountBadge } from '@/src/components/common';
import { useSession } from '@/src/hooks/useSession';

/** Zero for anyone but staff. */
export function usePendingApprovalCount(): number {
  const isStaff = useSession().user?.role === 'staff';
  const { currentData } = useCountApprovalsQuery(
    { query: { limit: 1 } },
    { skip: !isStaff, pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true },
  );
  return currentData?.totalCount ?? 0;
}

export function PendingApprovalBadge() {
  return <CountBadge count={usePendingApprovalCount()} />;
}
