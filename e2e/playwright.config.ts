import { existsSync } from 'node:fs';
import path from 'node:path';
import { languageSchema } from '@housing/domain';
import { defineConfig } from '@playwright/test';
import type { Options } from './support';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
  .find(existsSync);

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
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? onPath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
