import { getLaunchOptions } from './chromium';
import { serveWebApp } from './webApp';

/** Serves the browser build at `APP_URL`, unless that already names a running Metro server. */
export default async function setUpWebApp() {
  // Without Chromium, fail once and before the export.
  getLaunchOptions();
  if (process.env.APP_URL) return undefined;

  const webApp = await serveWebApp();
  process.env.APP_URL = webApp.url;
  return webApp.stop;
}
