// Draws the app's icons into assets/. Run it with `npx tsx scripts/drawIcons.ts`.
import { launchChromium } from '../e2e/support/launchChromium';
import { palettes } from '../src/utils/theme/theme';

const { light, dark } = palettes;

// Three lines of a contents page, of which the first is a spike and wave.
const LINES = 'M22 42H35L42 20L50 52L54 42C58 29 66 29 70 42H78M22 63H78M22 78H58';

interface Picture {
  size: number;
  ink: string;
  ground?: string;
  /** The mark's size, where 1 suits a square icon. */
  scale?: number;
  corner?: number;
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, ink: light.page, ground: light.accent },
  // Android crops an adaptive icon to a circle as small as 61% of its width.
  adaptiveIcon: { size: 432, ink: light.page, scale: 0.62 },
  notificationIcon: { size: 96, ink: '#FFFFFF', scale: 1.35 },
  splash: { size: 400, ink: light.accent },
  splashDark: { size: 400, ink: dark.accent },
  favicon: { size: 48, ink: light.page, ground: light.accent, scale: 1.1, corner: 20 },
};

function toSvg({ size, ink, ground = 'none', scale = 1, corner = 0 }: Picture): string {
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <path d="${LINES}" fill="none" stroke="${ink}" stroke-width="5.5" stroke-linecap="round"
      stroke-linejoin="round" transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>
  </svg>`;
}

async function draw(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(toSvg(picture));
    await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
