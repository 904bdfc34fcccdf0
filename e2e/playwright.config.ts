import { languageSchema } from '@housing/domain';
import { defineConfig } from '@playwright/test';
import type { Options } from './support';
import { launchOptions } from './support/browser';

export default defineConfig<Options>({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  projects: languageSchema.options.map((language) => ({ name: language, use: { language } })),
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
