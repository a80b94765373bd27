import { expect, type Page } from "@playwright/test";

const VARIANTS = [
  { suffix: "dark", colorScheme: "dark", width: 390 },
  { suffix: "narrow", colorScheme: "light", width: 320 },
  { suffix: "light", colorScheme: "light", width: 390 },
] as const;

/** Covers the relayout of lists and the animation of sheets. */
const LAYOUT_DELAY_MS = 400;

/** Writes `screenshots/<name>-{light,dark,narrow}.png`. A larger `height` captures a long screen. */
export async function captureScreen(page: Page, name: string, height = 844): Promise<void> {
  for (const { suffix, colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${suffix}.png` });
  }
}

export async function captureScreenWithText(
  page: Page,
  text: string | RegExp,
  name: string,
  height?: number,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, height);
}

export async function captureLoadedScreen(
  page: Page,
  name: string,
  height?: number,
): Promise<void> {
  await page.waitForLoadState("networkidle");
  // A list with further pages always ends with a spinner, far below the viewport.
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).not.toBeInViewport();
  await captureScreen(page, name, height);
}
