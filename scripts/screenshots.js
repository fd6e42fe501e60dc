import { chromium } from '@playwright/test';
import { Learner } from '../e2e/learner';
import { enlargeText, tour } from '../e2e/tour';
import { chromiumOptions, serveWebExport } from './webServer';

// Usage: npm run screenshots -- [width height text-scale]
const [width = 390, height = 844, textScale = 1] = process.argv.slice(2).map(Number);
const folder = `screenshots/${width}x${height}x${textScale}`;

const server = await serveWebExport();
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 1.5 });
await enlargeText(page, textScale);

let count = 0;
await tour(new Learner(page, server.url), async (name) => {
  await page.waitForTimeout(200);
  await page.screenshot({ path: `${folder}/${String((count += 1)).padStart(2, '0')} ${name}.png` });
});
await browser.close();
server.close();
console.log(`${count} screenshots in ${folder}`);
