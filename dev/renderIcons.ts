import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '@/design-system/tokens/colors';

import { findChromium } from './chromium';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = join(__dirname, '../mobile/assets');

interface LogoStyle {
  color: string;
  accentColor: string;
  backgroundColor?: string;
  scale: number;
}

const onIndigo = { color: lightColors.onAction, accentColor: darkColors.action };

// Android's launcher masks an adaptive icon to a circle of 61% of its width.
const IMAGES: Record<string, LogoStyle> = {
  'icon.png': { ...onIndigo, backgroundColor: lightColors.action, scale: 1 },
  'icon-foreground.png': { ...onIndigo, scale: 0.68 },
  'icon-monochrome.png': { color: 'white', accentColor: 'white', scale: 0.68 },
  'splash-light.png': { color: lightColors.action, accentColor: darkColors.action, scale: 1.2 },
  'splash-dark.png': { color: darkColors.text, accentColor: darkColors.action, scale: 1.2 },
};

/** Draws a capsule above a bowl. */
function renderLogoSvg({ color, accentColor, backgroundColor = 'none', scale }: LogoStyle): string {
  return `<svg viewBox="-512 -512 1024 1024" style="position: fixed; inset: 0">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${backgroundColor}" />
    <g transform="scale(${scale})" fill="${color}">
      <path d="M-292 36h584a28 28 0 0 1 28 30c-10 142 -140 250 -320 250s-310 -108 -320 -250a28 28 0 0 1 28 -30z" />
      <g transform="translate(0 -166) rotate(-30)">
        <path d="M-10 -86h-108a86 86 0 0 0 0 172h108z" />
        <path d="M10 -86h108a86 86 0 0 1 0 172h-108z" fill="${accentColor}" />
      </g>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, style] of Object.entries(IMAGES)) {
    await page.setContent(renderLogoSvg(style));
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
