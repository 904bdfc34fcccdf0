import { expect, test } from './support';
import { accessFaults, overflowFaults } from './tour/faults';
import { visitors, walk } from './tour/walk';

test.use({ viewport: { width: 320, height: 844 } });

for (const visitor of visitors) {
  test(`every screen of ${visitor} passes axe and fits 320 px`, async ({ app, standIn, page }) => {
    test.slow();
    const found: string[] = [];
    await walk(app, standIn, visitor, async (view) => {
      const faults = [...(await accessFaults(page)), ...(await overflowFaults(page))];
      found.push(...faults.map((fault) => `${view}: ${fault}`));
    });
    expect(found).toEqual([]);
  });
}
