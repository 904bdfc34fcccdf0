import { fileURLToPath } from 'node:url';
import type { Language } from '@housing/domain';
import { test as base, expect } from '@playwright/test';
import type { Translate } from '../../app/src/i18n/translator';
import { App } from './app';
import { StandIn, type StandInSettings } from './standIn';

export { expect };
export type { App, StandIn };

export interface Options {
  language: Language;
  /** Set with `test.use({ standInSettings })`. */
  standInSettings: StandInSettings;
}

interface Fixtures {
  /** Shared by the tests of one file that have the same settings, since starting takes seconds. */
  standIn: StandIn;
  app: App;
  t: Translate;
}

interface Running {
  key?: string;
  standIn?: StandIn;
}

const repository = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 180_000;

export const test = base.extend<Options & Fixtures, { running: Running }>({
  language: ['en', { option: true }],
  standInSettings: [{}, { option: true }],
  running: [
    async ({}, use) => {
      const running: Running = {};
      await use(running);
      await running.standIn?.stop();
    },
    { scope: 'worker' },
  ],
  standIn: [
    async ({ running, standInSettings }, use, { file, project }) => {
      const key = JSON.stringify([file, project.name, standInSettings]);
      if (running.key !== key || !running.standIn) {
        await running.standIn?.stop();
        running.standIn = await StandIn.start(repository, standInSettings);
        running.key = key;
      }
      await use(running.standIn);
    },
    { timeout: START_TIMEOUT_MS },
  ],
  app: async ({ page, standIn, language }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(new App(page, standIn, language));
    expect(crashes).toEqual([]);
  },
  t: ({ app }, use) => use(app.t),
});
