import type { Page } from '@playwright/test';

import type { Server } from './server';

/** Returns a function that totals the API requests, and their bodies, since its previous call. */
export function recordDataUsage(page: Page, server: Server) {
  const sizes = [];
  page.on('requestfinished', (request) => {
    if (request.url().startsWith(server.url)) sizes.push(request.sizes());
  });
  return async () => {
    const transfers = await Promise.all(sizes.splice(0));
    return {
      requestCount: transfers.length,
      byteCount: transfers.reduce(
        (sum, size) => sum + size.requestBodySize + size.responseBodySize,
        0,
      ),
    };
  };
}
