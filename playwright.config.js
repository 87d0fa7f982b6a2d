import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

function findChromium() {
  try {
    return execSync('command -v chromium || command -v chromium-browser').toString().trim();
  } catch {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
}

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: 'test-results/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    actionTimeout: 30_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'pdf', testMatch: 'pdf*.spec.js' },
    { name: 'bundle', testMatch: 'bundle.setup.js', timeout: 600_000 },
    {
      name: 'app',
      testMatch: 'app*.spec.js',
      dependencies: ['bundle'],
      use: { viewport: { width: 390, height: 800 } },
    },
  ],
});
