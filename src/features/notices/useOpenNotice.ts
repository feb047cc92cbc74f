import type { NoticeTarget } from '@/contract/notices';
import { useMarkNoticesReadMutation } from '@/src/api/notices';
import { useSession } from '@/src/hooks/useSession';
import { useRequireSignIn } from '@/src/navigation/signInFlow';

type Destination = Parameters<ReturnType<typeof useRequireSignIn>>;

function getDestination(target: NoticeTarget): Destination {
  switch (target.type) {
    case 'booking':
      return ['BookingDetail', { bookingId: target.bookingId }];
    case 'offer':
      return ['ZoneDetail', { zoneId: target.zoneId, waitlistEntryId: target.waitlistEntryId }];
    case 'waitlist':
      return ['Waitlist'];
    case 'approvals':
      return ['Approvals'];
    case 'staff_booking':
      return ['StaffBooking', { bookingId: target.bookingId }];
    default:
      // A newer server may send a target that this build does not know.
      return ['Inbox'];
  }
}

/** Returns a function that opens a notice's screen, through sign-in if needed, and marks it read. */
export function useOpenNotice(): (noticeId: string, target: NoticeTarget) => void {
  const navigateSignedIn = useRequireSignIn();
  const { isSignedIn } = useSession();
  const [markRead] = useMarkNoticesReadMutation();

  return (noticeId, target) => {
    navigateSignedIn(...getDestination(target));
    if (isSignedIn) void markRead({ params: { id: noticeId }, body: { scope: 'one' } });
  };
}
