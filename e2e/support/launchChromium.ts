import { execFileSync } from 'node:child_process';
import { chromium } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };

/** The machine's own Chromium: the one that CHROMIUM names, or the first on the PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'])
      .toString()
      .trim();
  return chromium.launch({ executablePath, args: ['--disable-background-networking'] });
}
