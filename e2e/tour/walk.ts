import { expect } from '@playwright/test';
import { watchActivity } from '../support/activity';
import type { App } from '../support/app';
import type { Account, StandIn } from '../support/standIn';
import { take } from './steps';
import { stops, type Screen, type Stop, type Visitor } from './stops';

export const visitors = [
  ...new Set(Object.values(stops).flatMap((all) => all.map(({ as }) => as))),
];

function signIn(standIn: StandIn, visitor: Visitor): Promise<Account> | undefined {
  if (visitor === 'signed-out') return undefined;
  return visitor === 'newcomer' ? standIn.signIn('newcomer@example.com') : standIn.as(visitor);
}

/** Takes one visitor through all of their stops, and calls `inspect` at each view. */
export async function walk(
  app: App,
  standIn: StandIn,
  visitor: Visitor,
  inspect: (view: string) => Promise<void>,
): Promise<void> {
  const { page } = app;
  const settle = watchActivity(page);
  const user = await signIn(standIn, visitor);
  await app.open(user);

  async function visit(screen: Screen, { id, via, views = [] }: Stop): Promise<void> {
    const address = via?.screen ?? (id && user ? `${screen}/${await id(user)}` : screen);
    await page.goto(`${standIn.url}/app/${address}`);
    await page.getByRole('heading', { level: 1 }).waitFor();
    for (const step of via?.steps ?? []) await take(app, step);
    await settle();
    await expect(page).toHaveURL(new RegExp(`/app/${screen}(/|$)`));
    await expect(app.control(app.t('common.retry')), `${screen} loads`).toHaveCount(0);
    await inspect(screen);
    for (const [index, steps] of views.entries()) {
      for (const step of steps) await take(app, step);
      await settle();
      await inspect(`${screen}, view ${index + 1}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }

  for (const [screen, all] of Object.entries(stops)) {
    for (const stop of all) if (stop.as === visitor) await visit(screen as Screen, stop);
  }
}
