import { test as base, expect } from '@playwright/test';
import { Driver } from './driver';
import { startSite } from './site';

export { expect };

/** Each test gets a fresh install, and fails on any error that the page does not handle. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = new Driver(page, await startSite());
    await app.launch();
    await provide(app);
    await page.close();
    await app.site.close();
    expect(errors).toEqual([]);
  },
});
