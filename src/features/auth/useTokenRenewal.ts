import { useEffect } from 'react';
import { authEndpoints } from '@/contract/auth';
import { DAY_MS, HOUR_MS } from '@/contract/rules/portTime';
import { callEndpoint } from '@/src/api/client';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useSession } from '@/src/hooks/useSession';
import { useAppSelector } from '@/src/store/hooks';

const RENEWAL_AGE_MS = DAY_MS;

/** Renews a token that is over a day old: at launch, on foreground, on reconnection and hourly. */
export function useTokenRenewal(): void {
  const { startSession } = useSession();
  const isOffline = useIsOffline();
  const nowMs = useServerNow(HOUR_MS).getTime();
  const issuedAtMs = useAppSelector((state) => state.session.tokenLifetime?.issuedAtMs);

  useEffect(() => {
    if (isOffline || issuedAtMs === undefined || nowMs - issuedAtMs < RENEWAL_AGE_MS) return;
    // A reply that arrives after sign-out must not sign the user in again.
    let isCurrent = true;
    callEndpoint(authEndpoints.renewSession, {})
      .then((result) => (isCurrent ? startSession(result) : undefined))
      .catch(() => {
        // The previous token still works, and the next check tries again.
      });
    return () => {
      isCurrent = false;
    };
  }, [isOffline, issuedAtMs, nowMs, startSession]);
}
