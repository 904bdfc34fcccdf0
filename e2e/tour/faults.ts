import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe rates serious or critical. */
export async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node?.html} ${node?.failureSummary}`);
}

/** Texts and controls that stick out sideways from whatever clips them, the window included. */
export function overflowFaults(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible, [role]:visible, input:visible').evaluateAll((elements) =>
    elements.flatMap((element) => {
      let frame = element.parentElement ?? element;
      while (getComputedStyle(frame).overflowX === 'visible') frame = frame.parentElement ?? frame;
      if (getComputedStyle(frame).overflowX === 'auto') return [];
      const [inner, outer] = [element.getBoundingClientRect(), frame.getBoundingClientRect()];
      const excess = Math.max(outer.left - inner.left, inner.right - outer.right);
      const name = element.ariaLabel ?? element.textContent;
      return excess > 1 ? [`overflows by ${Math.round(excess)} px: ${name}`] : [];
    }),
  );
}
