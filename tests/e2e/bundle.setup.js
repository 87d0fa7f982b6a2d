import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { BUNDLE_DIRECTORY } from './support/fixtures.js';

test('bundles the dev entry for the browser', () => {
  // The tests serve the bundle from the API's origin, so that each can use a free port.
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: '/',
  };

  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', BUNDLE_DIRECTORY], {
    cwd: join(BUNDLE_DIRECTORY, '..'),
    env,
  });

  expect(existsSync(join(BUNDLE_DIRECTORY, 'index.html'))).toBe(true);
});
