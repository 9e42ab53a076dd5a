// npm run build && npx tsx scripts/drawScreens.ts
// Redraws docs/screens.png from the demo.
import type { Page } from '@playwright/test';
import { startLiveServer } from '../bench/support/liveServer';
import { newSettings } from '../bench/support/syntheticStore';
import { openPreferences } from '../e2e/support/chooser';
import { launchChromium, PHONE } from '../e2e/support/launchChromium';
import { arriveSignedIn } from '../e2e/support/signIn';
import { packageFile } from '../server/src/runtime/packageFile';
import { toInterest, toMutes } from '../src/utils/matching/selection';

const CHOICES = {
  topicIds: ['stroke', 'epilepsy'],
  interests: [
    toInterest({ id: 'top', journalIds: ['lancet-neurol', 'n-engl-j-med'] }),
    toInterest({ id: 'word', terms: ['migraine'] }),
  ],
  muted: toMutes({ designIds: ['preclinical'] }),
};
const GAP = 10;

async function draw(): Promise<void> {
  const server = await startLiveServer(newSettings(), packageFile('dist/cli.mjs'), 'demo');
  const browser = await launchChromium();

  async function shoot(
    locale: 'en' | 'es',
    colorScheme: 'light' | 'dark',
    go: (page: Page) => Promise<unknown>,
  ): Promise<string> {
    const page = await browser.newPage({ ...PHONE, colorScheme, deviceScaleFactor: 2 });
    await arriveSignedIn(page, server.url, { preferences: { ...CHOICES, locale } });
    await page.getByRole('article').first().waitFor();
    await go(page);
    await page.waitForTimeout(1500);
    return `<img width="390" src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
  }

  const shots = [
    await shoot('en', 'light', openPreferences),
    await shoot('en', 'light', async () => undefined),
    await shoot('en', 'dark', (page) => page.getByTestId('title').first().click()),
    await shoot('es', 'light', async (page) => {
      await page.getByRole('tab', { name: 'Buscar' }).click();
      await page.getByRole('searchbox').fill('thrombectomy OR velotaplase');
    }),
  ];
  const sheet = await browser.newPage({
    viewport: { width: 4 * 390 + 5 * GAP, height: 844 + 2 * GAP },
  });
  await sheet.setContent(
    `<body style="margin: ${GAP}px; display: flex; gap: ${GAP}px; background: #deddd6">${shots.join('')}`,
  );
  await sheet.screenshot({ path: packageFile('docs/screens.png') });
  await browser.close();
  await server.stop();
}

void draw();
