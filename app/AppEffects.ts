import { useProfileSync } from '@/src/features/account';
import { useTokenRenewal } from '@/src/features/auth';
import { usePassSync } from '@/src/features/bookings';
import { useNoticeEffects } from '@/src/features/notices';
import { usePaymentRecovery } from '@/src/features/payments';
import { useAccessErrors } from '@/src/navigation/useAccessErrors';

/** Runs the app-wide hooks. It mounts once the session has loaded and the navigator is ready. */
export function AppEffects(): null {
  useAccessErrors();
  useNoticeEffects();
  useProfileSync();
  useTokenRenewal();
  usePaymentRecovery();
  usePassSync();
  return null;
}
