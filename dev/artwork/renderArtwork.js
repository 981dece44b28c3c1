// Renders the SVG drawings in this directory to the app's icons and the sample photos.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('../chromium');

const ICON_DIRECTORY = path.resolve(__dirname, '../../assets');
const PHOTO_DIRECTORY = path.resolve(__dirname, '../sample/photos');

function getOutput(name) {
  if (name.endsWith('icon')) {
    return { path: path.join(ICON_DIRECTORY, `${name}.png`), width: 1024, height: 1024 };
  }
  return name === 'logo'
    ? { path: path.join(PHOTO_DIRECTORY, 'logo.png'), width: 400, height: 400 }
    : { path: path.join(PHOTO_DIRECTORY, `${name}.jpeg`), width: 1000, height: 800 };
}

async function renderArtwork() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const fileName of fs.readdirSync(__dirname).filter((name) => name.endsWith('.svg'))) {
    const { path: outputPath, ...viewportSize } = getOutput(path.basename(fileName, '.svg'));
    const svg = fs.readFileSync(path.join(__dirname, fileName), 'utf8');
    await page.setViewportSize(viewportSize);
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: outputPath, omitBackground: outputPath.endsWith('.png') });
  }
  await browser.close();
}

renderArtwork();
