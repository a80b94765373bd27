import { expect, test } from "./support/fixtures";

test("an item with a CVSS 7.5 CVE in KEV shows High and KEV on its card, and the due date in its detail", async ({
  page,
  signInAs,
}) => {
  const { api } = await signInAs("Free");
  const { data: feed } = await api.GET("/items", { params: { query: { limit: 100 } } });
  const item = feed?.items.find(({ cveIds }) => cveIds.includes("CVE-2021-22506"));
  if (!item) throw new Error("No item on the first pages of the feed names CVE-2021-22506.");
  const card = page.getByRole("button", { name: item.title });

  // The list is virtualised: in a tall viewport, a card stays rendered for many scroll steps.
  await page.setViewportSize({ width: 390, height: 4000 });
  await expect(async () => {
    await page.mouse.move(200, 400);
    if (!(await card.isVisible())) await page.mouse.wheel(0, 500);
    await expect(card).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  for (const text of ["7.5", "High", "KEV"]) {
    await expect(card.getByText(text, { exact: true })).toBeVisible();
  }
  await card.click();

  await expect(page.getByRole("button", { name: "Open CVE-2021-22506" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Due: 17 Nov 2021" })).toBeVisible();
});

test("a drag on the EPSS chart of a rising CVE selects an earlier day", async ({
  page,
  signInAs,
}) => {
  await signInAs("Free");
  await page.getByRole("button", { name: "Views" }).click();
  await page.getByTestId("dialog").getByText("Rising EPSS").click();
  await page.getByRole("button", { name: /^CVE-2026-900101/ }).click();
  const chart = page.getByRole("slider");
  await expect(chart).toHaveAttribute("aria-valuetext", /^8\d\.\d% on/);

  await chart.hover({ position: { x: 120, y: 50 } });
  await page.mouse.down();
  for (const x of [80, 20]) await chart.hover({ position: { x, y: 50 } });

  await expect(chart).toHaveAttribute("aria-valuetext", /^\d\.\d% on/);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a vertical swipe that starts on the chart scrolls the page", async ({ page, signInAs }) => {
    await signInAs("Free", "/cves/CVE-2026-900101");
    const chart = page.getByRole("slider");
    await chart.scrollIntoViewIfNeeded();
    const { x, y } = (await chart.boundingBox())!;
    const session = await page.context().newCDPSession(page);

    for (let distance = 0; distance <= 300; distance += 30) {
      await session.send("Input.dispatchTouchEvent", {
        type: distance === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: x + 40, y: y + 50 - distance }],
      });
    }

    await expect.poll(async () => (await chart.boundingBox())?.y).toBeLessThan(y - 200);
  });
});
