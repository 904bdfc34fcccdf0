import type { Locator, Page, Request } from '@playwright/test';

/** Runs the page's installed clock, and gives the bytes of each reply that this brings. */
export async function replySizesOver(page: Page, seconds: number): Promise<number[]> {
  const requests: Request[] = [];
  const note = (request: Request): number => requests.push(request);
  page.on('request', note);
  const polled = page.waitForResponse((reply) => reply.request().method() === 'HEAD');
  await page.clock.runFor(seconds * 1000);
  await polled;
  // One more round trip, in which a poll that went on to read the screen again would show.
  await page.evaluate(() => fetch('/health').then(() => undefined));
  page.off('request', note);
  const polls = requests.filter((request) => !request.url().endsWith('/health'));
  const sizes = await Promise.all(polls.map((request) => request.sizes()));
  return sizes.map((size) => size.responseHeadersSize + size.responseBodySize);
}

export async function heightOnScreen(row: Locator): Promise<number | undefined> {
  const box = await row.boundingBox();
  return box ? Math.round(box.y) : undefined;
}

/** Scrolls the list in front down, and waits until `row` has come to rest in the upper half. */
export async function scrollTo(page: Page, row: Locator): Promise<number> {
  await page.mouse.move(195, 500);
  for (let height = Infinity; ;) {
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(done)));
    const before = height;
    height = ((await row.count()) && (await heightOnScreen(row))) || Infinity;
    if (height >= 500) await page.mouse.wheel(0, 200);
    else if (height === before) return height;
  }
}
