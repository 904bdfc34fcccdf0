// Draws the pictures of the README and the guides, from the web build on the sample data.
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { App } from '../support/app';
import { launchOptions } from '../support/browser';
import { StandIn } from '../support/standIn';
import { strips, type Shot } from './strips';

const PHONE = { width: 390, height: 844 };
const GAP = { shim: 12, background: '#CBD5E1' };
/** Fixed, so that a picture changes only when its screens do. */
const NOW = '2027-03-15T07:30:00Z';

const repository = fileURLToPath(new URL('../..', import.meta.url));

async function capture(browser: Browser, standIn: StandIn, shot: Shot): Promise<Buffer> {
  const page = await browser.newPage({ viewport: PHONE, reducedMotion: 'reduce' });
  const app = new App(page, standIn, shot.language ?? 'en');
  const account = await standIn.as(shot.account);
  await app.open(
    account,
    typeof shot.screen === 'string' ? shot.screen : await shot.screen(account),
  );
  await shot.act?.(app, account);
  // Lists and photos arrive a moment after the screen, and nothing announces the last of them.
  await page.waitForTimeout(1500);
  return page.screenshot().finally(() => page.close());
}

const standIn = await StandIn.start(repository, { now: NOW });
const browser = await chromium.launch(launchOptions);
try {
  for (const [name, shots] of Object.entries(strips)) {
    const screens: Buffer[] = [];
    for (const shot of shots) screens.push(await capture(browser, standIn, shot));
    const row = sharp(screens, { join: { across: screens.length, ...GAP } });
    const picture = name.endsWith('.png') ? row.png({ palette: true }) : row.webp({ quality: 80 });
    const { size } = await picture.toFile(path.join(repository, 'docs', name));
    console.log(`docs/${name}: ${Math.round(size / 1024)} KB`);
  }
} finally {
  await Promise.all([browser.close(), standIn.stop()]);
}
