import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { endSession, startSession, type Credentials } from '@/src/store/sessionThunks';

/** `user` is null for a guest. */
export function useSession() {
  const dispatch = useAppDispatch();
  const user = useAppSelector((state) => state.session.user);
  const actions = useMemo(
    () => ({
      startSession: (credentials: Credentials) => dispatch(startSession(credentials)),
      endSession: () => dispatch(endSession()),
    }),
    [dispatch],
  );
  return { user, isSignedIn: user !== null, ...actions };
}
