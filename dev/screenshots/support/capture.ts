import type { Page, Request } from '@playwright/test';

const MAX_FRAME_COUNT = 15;
const FRAME_INTERVAL_MS = 250;

/** Returns the set of `page`'s unanswered requests, which stays up to date. */
export function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', request => {
    // A navigation drops the previous document's requests without an event.
    if (request.isNavigationRequest()) requests.clear();
    // NetInfo never reads the body of its check, so Chromium never reports that one as finished.
    if (!request.url().endsWith('/health')) requests.add(request);
  });
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return requests;
}

/** Returns the first frame that repeats while nothing loads, or else the last frame. */
export async function captureStableFrame(page: Page, isLoading: () => boolean): Promise<Buffer> {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame) && !isLoading()) break;
    previousFrame = frame;
  }
  return previousFrame;
}
