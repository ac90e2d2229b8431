import { defineConfig } from '@playwright/test';
import { VIEWPORTS } from './support/viewports.js';

export default defineConfig({
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // Audio runs in real time, so a stall of a shared CI machine can fail a test. The report marks it as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'specs', testDir: 'specs' },
    { name: 'system', testDir: 'system', timeout: 240_000 },
    { name: 'scenes', testDir: 'scenes', testMatch: '*.scenes.js', timeout: 240_000 },
  ],
});
