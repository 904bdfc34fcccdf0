import { expect, type Page } from '@playwright/test';

/** Gives a function that waits until no request is under way and nothing has moved for a while. */
export function watchActivity(page: Page): () => Promise<void> {
  const underWay = new Set<unknown>();
  page.on('request', (request) => underWay.add(request));
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));
  page.on('domcontentloaded', () => underWay.clear());
  const readPage = (): Promise<string> => page.evaluate(() => document.body.innerHTML);
  return async () => {
    let before: string;
    const isStill = async (): Promise<boolean> => {
      const previous = before;
      before = await readPage();
      return underWay.size === 0 && before === previous;
    };
    await expect.poll(isStill, { intervals: [60], timeout: 20_000 }).toBe(true);
  };
}
