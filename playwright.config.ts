import { defineConfig, type Project } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  CHROMIUM_PATH,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';
import type { AppOptions } from './e2e/support/fixtures';

function createScreenshotProject(
  name: string,
  use: Project<AppOptions>['use'],
): Project<AppOptions> {
  return {
    name: `screenshots-${name}`,
    testMatch: 'screenshots/*.screens.ts',
    timeout: 300_000,
    use: { deviceScaleFactor: 1.5, ...use },
  };
}

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  // The tests share one server, whose clock some of them advance.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: 'Asia/Tbilisi',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM_PATH,
      // Only WebGL goes through SwiftShader, because software compositing is several times cheaper.
      args: ['--disable-gpu', '--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    createScreenshotProject('light-en', {
      colorScheme: 'light',
      language: 'en',
    }),
    createScreenshotProject('dark-ru', { colorScheme: 'dark', language: 'ru' }),
    createScreenshotProject('dark-en-wide', {
      colorScheme: 'dark',
      language: 'en',
      viewport: { width: 430, height: 932 },
    }),
    createScreenshotProject('light-ru-narrow', {
      colorScheme: 'light',
      language: 'ru',
      viewport: { width: 320, height: 640 },
      fontScale: 1.3,
    }),
  ],
  webServer: [
    {
      command: 'npm --prefix server run -s dev -- --reset',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        DATABASE_URL,
        WRITE_LIMIT_PER_MINUTE: '10000',
      },
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
      timeout: 300_000,
    },
    {
      command:
        'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts',
      url: PREVIEW_URL,
      env: { PORT: String(API_PORT), PREVIEW_PORT: String(PREVIEW_PORT) },
      timeout: 300_000,
    },
  ],
});
