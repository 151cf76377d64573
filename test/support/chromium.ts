import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH`);
  return path;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  // Only loopback resolves, so neither a test nor the browser itself can reach another host.
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-gpu',
    '--disable-quic',
    // Preloading the address bar's pop-ups costs seconds of CPU for each test's new window.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PreloadTopChromeWebUI,InitialWebUI',
  ],
};
