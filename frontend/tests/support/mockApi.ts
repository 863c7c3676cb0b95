import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/services/api/httpClient';

/** Matches the path and query string: `mockApi.onGet(/^\/classes/).reply(200, buildPage([]))`. */
export const mockApi = new MockAdapter(httpClient);

export function buildPage(items) {
  return { items, next_cursor: null };
}

export function buildErrorBody(code, overrides = {}) {
  return { code, message: code, fields: {}, details: {}, ...overrides };
}

export function buildCountedPage(items) {
  return { ...buildPage(items), total_count: items.length };
}

export function listRequestBodies(method) {
  return mockApi.history[method].map(({ data }) => JSON.parse(data));
}

export function delayHandler(handler, delayMs) {
  return (request) => new Promise((resolve) => setTimeout(resolve, delayMs, handler(request)));
}

export function listRequestedPaths() {
  return mockApi.history.get.map(({ url }) => url.split('?')[0]);
}
