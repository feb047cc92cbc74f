import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  // Each new context would spend over a second of CPU on rendering the address bar's popups.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, which stops background requests and delayed input.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** The options that launch the installed Chromium. Throws if there is none. */
export function getLaunchOptions() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const [executablePath] = candidates.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`] };
}
