import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

import { PREVIEW_HOST, PREVIEW_PORT } from './dev/preview/address';

const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome', {
      encoding: 'utf8',
    }).trim()
  );
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { isMobile: true, deviceScaleFactor: 1.5 } },
    { name: 'bench', testDir: 'bench/screens', workers: 1 },
  ],
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
