import type { Page } from '@playwright/test';
import { PUSH_EVENTS, STORAGE_KEYS } from '@/dev/web/storageKeys';
import { PERSISTED_STATE_KEY, serializeAppState } from '@/test/mock/appState';

const BLANK_PATH = '/blank';

/** Launches the app against `server`, and drives the browser's stand-ins for the device. */
export function createAppDriver(page: Page, server) {
  const apiPattern = `${server.url}/**`;

  /** Writes from an empty page of the app's origin, where no running app can overwrite it. */
  async function replaceStorage(entries) {
    await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto(BLANK_PATH);
    await page.evaluate((values) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(values))
        if (value) localStorage.setItem(key, value);
    }, entries);
  }

  function emitPushEvent(name, detail) {
    return page.evaluate((event) => window.dispatchEvent(new CustomEvent(event.name, event)), {
      name,
      detail,
    });
  }

  return {
    /** Opens `path` on a fresh install. `session` is `{ user, token }`, as from `createUser`. */
    async open(
      path = '/',
      {
        session = undefined,
        language = null,
        theme = 'system',
        width = undefined,
        pushPermission = undefined,
        pushPromptAnswer = undefined,
      } = {},
    ) {
      if (width) await page.setViewportSize({ ...page.viewportSize(), width });
      await replaceStorage({
        [STORAGE_KEYS.apiOrigin]: server.url,
        [STORAGE_KEYS.token]: session?.token,
        [STORAGE_KEYS.pushPermission]: pushPermission,
        [STORAGE_KEYS.pushPromptAnswer]: pushPromptAnswer,
        [PERSISTED_STATE_KEY]: serializeAppState({
          user: session?.user,
          settings: { language, theme },
          clockOffsetMs: server.clock.now().getTime() - Date.now(),
        }),
      });
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
    },

    /** Unlike `context.setOffline`, this still lets the page reload, as a phone app can restart. */
    disconnectApi: () => page.route(apiPattern, (route) => route.abort()),
    reconnectApi: () => page.unroute(apiPattern),

    tapPush: (data) => emitPushEvent(PUSH_EVENTS.tap, data),
    receivePush: (data) => emitPushEvent(PUSH_EVENTS.receive, data),
    rotatePushToken: (token) => emitPushEvent(PUSH_EVENTS.token, token),
    getPushToken: () => page.evaluate((key) => localStorage.getItem(key), STORAGE_KEYS.pushToken),

    /** Restarts the app as if a tap on a notification with `data` had launched it. */
    async launchFromPush(data) {
      const entry = [STORAGE_KEYS.pushLaunchData, JSON.stringify(data)];
      await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
      await page.goto('/');
    },

    shareSheet: page.getByRole('dialog', { name: 'Share sheet' }),
  };
}
