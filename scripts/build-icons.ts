// Draws the app's icons into apps/mobile/assets. Run: node scripts/launch.js scripts/build-icons.ts
import path from 'node:path';
import { launchBrowser } from './browser.ts';
import { MOBILE } from './paths.ts';

const GROUND = '#121214';
const AMBER = '#F59E0B';
const WHITE = '#FFFFFF';

interface Icon {
  name: string;
  pixels: number;
  /** The share of the picture that the mark's 100 units fill. */
  scale: number;
  dot: string;
  ground?: string;
}

// Android's launchers may crop an adaptive icon to a circle of 61 % of its width.
const ICONS: Icon[] = [
  { name: 'icon', pixels: 1024, scale: 0.86, dot: AMBER, ground: GROUND },
  { name: 'adaptive-icon', pixels: 768, scale: 0.5, dot: AMBER },
  { name: 'monochrome-icon', pixels: 432, scale: 0.5, dot: WHITE },
  { name: 'notification-icon', pixels: 96, scale: 1.1, dot: WHITE },
  { name: 'favicon', pixels: 48, scale: 1, dot: AMBER, ground: GROUND },
];

/** A route between two stops, with the train's dot on it. The gaps are cut out, so the mark works in one colour. */
function drawIcon({ pixels, scale, dot, ground = 'none' }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    <mask id="gaps" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white" />
      <circle r="17" />
      <circle cx="-31" cy="29" r="3.6" />
      <circle cx="31" cy="-29" r="3.6" />
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}" />
    <g transform="scale(${scale})">
      <g mask="url(#gaps)" fill="${WHITE}">
        <path d="M-31 29V18Q-31 6 -19 3.6L19 -3.6Q31 -6 31 -18V-29" fill="none" stroke="${WHITE}" stroke-width="7.5" />
        <circle cx="-31" cy="29" r="9" />
        <circle cx="31" cy="-29" r="9" />
      </g>
      <circle r="13" fill="${dot}" />
    </g>
  </svg>`;
}

const browser = await launchBrowser();
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
  await page.setContent(`<body style="margin: 0; line-height: 0">${drawIcon(icon)}</body>`);
  await page.screenshot({ path: path.join(MOBILE, 'assets', `${icon.name}.png`), omitBackground: !icon.ground });
}
await browser.close();
