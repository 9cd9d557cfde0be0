import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Every browser test fails on a request to another origin or an uncaught exception. */
export const test = baseTest.extend<{ pageGuard: void }>({
  pageGuard: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      await context.route(
        (url) => url.origin !== new URL(baseURL!).origin,
        (route) => {
          violations.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('weberror', (webError) => violations.push(String(webError.error().stack)));
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});
