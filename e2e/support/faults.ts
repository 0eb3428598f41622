import type { BrowserContext } from '@playwright/test';

/** Collects uncaught errors and refusals by the content security policy, from pages and workers. */
export function watchForFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (event) => faults.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (/Content Security Policy/i.test(message.text())) faults.push(message.text());
  });
}
