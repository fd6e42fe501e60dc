import { test as base, expect } from '@playwright/test';
import { serveWebExport } from '../scripts/webServer';
import { Learner } from './learner';

export { expect };

export const test = base.extend({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveWebExport();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Every test also checks that the app throws nothing and asks no other server. */
  learner: async ({ page, serverUrl }, provide) => {
    const faults = [];
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${serverUrl}/`) && !url.startsWith('data:')) faults.push(url);
    });
    page.on('websocket', (socket) => faults.push(socket.url()));
    page.on('pageerror', (error) => faults.push(error.message));
    await provide(new Learner(page, serverUrl));
    expect(faults).toEqual([]);
  },
});
