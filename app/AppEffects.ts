import { useNoticeEffects } from '@/src/features/notices';
import { useAccessErrors } from '@/src/navigation/useAccessErrors';

/** Runs the app-wide hooks. It mounts once the session has loaded and the navigator is ready. */
export function AppEffects(): null {
  useAccessErrors();
  useNoticeEffects();
  return null;
}
