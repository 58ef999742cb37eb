import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

export { expect };

export const test = baseTest.extend<{ app: AppDriver }>({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
  app: ({ page }, runTest) => runTest(new AppDriver(page)),
});
