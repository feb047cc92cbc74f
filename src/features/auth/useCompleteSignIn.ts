import type { AuthResult } from '@/contract/auth';
import { useSession } from '@/src/hooks/useSession';
import { useFinishSignIn } from '@/src/navigation/signInFlow';

/** Returns a function that stores the session and returns to where the user was. */
export function useCompleteSignIn() {
  const { startSession } = useSession();
  const finishSignIn = useFinishSignIn();
  return async (result: AuthResult) => {
    await startSession(result);
    finishSignIn();
  };
}
