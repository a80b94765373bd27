import type { Locator, Page } from "@playwright/test";

/** The card of the samples' top story. The briefing's row for it does not name its sources. */
export function getGatewayCard(page: Page): Locator {
  return page.getByRole("button", { name: /Norvane VPN Gateway.* and \d+ more/ });
}

export function getRecordGroupCard(page: Page): Locator {
  return page.getByRole("button", { name: /^Grafana: 12 flaws/ });
}

/** Renders the first pages of a virtualised list at once. */
export function enlargeViewport(page: Page): Promise<void> {
  return page.setViewportSize({ width: 390, height: 6000 });
}

/** Runs the feed's poll for newer stories. It needs `page.clock.install()` before the app starts. */
export function advanceClockToNextPoll(page: Page): Promise<void> {
  return page.clock.fastForward("01:01");
}
