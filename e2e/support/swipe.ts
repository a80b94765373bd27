import type { Locator } from "@playwright/test";

const STEP_COUNT = 12;
const STEP_DISTANCE = 20;

/** Swipes by touch. A mouse drag would end in a click, which a phone does not send. */
export async function swipeLeft(locator: Locator): Promise<void> {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error("swipeLeft needs a visible locator.");
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const y = box.y + box.height / 2;

  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: box.x + (STEP_COUNT + 1 - stepIndex) * STEP_DISTANCE, y }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
