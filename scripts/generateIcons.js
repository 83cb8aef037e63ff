// Draws the icons and the splash image in assets/ from src/theme/brand.json.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { buildLaunchOptions } = require('../e2e/support/chromium');
const brand = require('../src/theme/brand.json');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
// Android masks an adaptive icon to the middle two thirds of its layers.
const ADAPTIVE_SCALE = 2 / 3;

function drawBackground(cornerRadius) {
  const stops = brand.gradient.map(
    (color, index, colors) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="brand" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="36" height="36" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

function drawArch(scale) {
  return `<path d="${brand.archPath}" fill="white" transform="scale(${scale})" transform-origin="center"/>`;
}

const IMAGES = {
  icon: { size: 1024, shapes: drawBackground(0) + drawArch(1) },
  'adaptive-background': { size: 432, shapes: drawBackground(0) },
  'adaptive-foreground': { size: 1024, shapes: drawArch(ADAPTIVE_SCALE) },
  'notification-icon': { size: 96, shapes: drawArch(1.5) },
  splash: { size: 512, shapes: drawBackground(10) + drawArch(1) },
};

async function main() {
  const browser = await chromium.launch(buildLaunchOptions());
  const page = await browser.newPage();
  for (const [name, { size, shapes }] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 36 36">${shapes}</svg>`,
    );
    await page.locator('svg').screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

main();
