import type { User } from '@/contract/users';

export const PERSISTED_STATE_KEY = 'drayside.state';

interface AppState {
  user?: User | null;
  settings?: object;
  clockOffsetMs?: number;
}

/** The stored state of an app that was last closed with these values. */
export function serializeAppState({ user = null, settings = {}, clockOffsetMs = 0 }: AppState) {
  // redux-persist serializes each slice, then the whole.
  return JSON.stringify({
    session: JSON.stringify({ user }),
    settings: JSON.stringify(settings),
    serverClock: JSON.stringify({ offsetMs: clockOffsetMs }),
  });
}
