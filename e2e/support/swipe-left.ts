import type { Locator } from "@playwright/test";

const STEP_COUNT = 8;

/** Uses touch events, because a mouse drag ends with a click on the dragged row. */
export async function swipeLeft(row: Locator): Promise<void> {
  const box = await row.boundingBox();
  if (!box) throw new Error("swipeLeft needs a visible row.");
  const page = row.page();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 1; stepIndex < STEP_COUNT; stepIndex += 1) {
    const x = box.x + box.width * (1 - stepIndex / STEP_COUNT);
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 1 ? "touchStart" : "touchMove",
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
