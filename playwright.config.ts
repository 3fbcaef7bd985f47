import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './scripts/chromium';
import { PHONE } from './test/e2e/support/site';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildSite.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: chromiumLaunchOptions() },
});
