import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/webServer';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
