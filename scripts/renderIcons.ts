import path from 'node:path';

import { MARK } from '../src/constants/mark';
import { launchChromium } from './browser/launchChromium';

interface Icon {
  fileName: string;
  pixelSize: number;
  /** Width of the mark's view box as a fraction of the image width. */
  markScale: number;
  background: 'square' | 'rounded' | 'none';
  isMonochrome?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_SCALE = 72 / 108;

const ICONS: Icon[] = [
  { fileName: 'icon.png', pixelSize: 1024, markScale: 1, background: 'square' },
  {
    fileName: 'adaptive-icon-foreground.png',
    pixelSize: 1024,
    markScale: ADAPTIVE_SCALE,
    background: 'none',
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    pixelSize: 1024,
    markScale: ADAPTIVE_SCALE,
    background: 'none',
    isMonochrome: true,
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    markScale: 1.35,
    background: 'none',
    isMonochrome: true,
  },
  { fileName: 'splash-icon.png', pixelSize: 1024, markScale: 1, background: 'rounded' },
  { fileName: 'favicon.png', pixelSize: 48, markScale: 1, background: 'rounded' },
];

function buildSvg({ markScale, background, isMonochrome }: Icon): string {
  const size = MARK.viewBoxSize;
  const offset = (size * (1 - markScale)) / 2;
  const fill = background === 'none' ? 'none' : MARK.backgroundColor;
  const cornerRadius = background === 'rounded' ? MARK.cornerRadius : 0;
  const ringColor = isMonochrome ? MARK.checkColor : MARK.ringColor;
  return `
    <svg viewBox="0 0 ${size} ${size}" style="position: fixed; inset: 0">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${fill}" />
      <g transform="translate(${offset} ${offset}) scale(${markScale})"
         fill="none" stroke-linecap="round" stroke-linejoin="round">
        <path d="${MARK.ringPath}" stroke="${ringColor}" stroke-width="${MARK.ringStrokeWidth}" />
        <path d="${MARK.checkPath}" stroke="${MARK.checkColor}" stroke-width="${MARK.checkStrokeWidth}" />
      </g>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
      await page.setContent(buildSvg(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        // The App Store rejects an icon with an alpha channel.
        omitBackground: icon.background !== 'square',
      });
      console.log(`assets/${icon.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
