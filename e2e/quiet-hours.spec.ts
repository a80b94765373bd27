import { addHours } from "date-fns";

import { unwrapData } from "@/lib/api/client";

import {
  publishMatchingItem,
  waitForDeviceRegistration,
  waitForInboxEntry,
} from "./support/alert-steps";
import { getDevState } from "./support/dev-controls";
import { JOB_TIMEOUT_MS } from "./support/environment";
import { expect, openSession, test, type Account } from "./support/fixtures";
import { getButton } from "./support/page-steps";

/** Returns `HH:mm` in UTC, the time zone of test accounts. */
function formatTimeFromNow(hourOffset: number): string {
  return addHours(new Date(), hourOffset).toISOString().slice(11, 16);
}

test.describe.serial("a push during quiet hours", () => {
  let account: Account;
  let title: string;

  test("is held, and its alert says until when", async ({ page, signUp }) => {
    [account] = await Promise.all([signUp(), waitForDeviceRegistration(page)]);
    const body = { enabled: true, startTime: formatTimeFromNow(-1), endTime: formatTimeFromNow(1) };
    await unwrapData(account.api.PUT("/me/quiet-hours", { body }));

    title = await publishMatchingItem(account.api);

    await waitForInboxEntry(account.api, { push: { heldUntil: expect.any(String) } });
    await page.goto("/inbox");
    await expect(page.getByText(`Held until ${body.endTime}`)).toBeVisible();
    expect(JSON.stringify((await getDevState()).pushes)).not.toContain(title);
  });

  test("is delivered when quiet hours are turned off", async ({ page }) => {
    await Promise.all([
      openSession(page, account.tokens, "/quiet-hours"),
      waitForDeviceRegistration(page),
    ]);

    await page.getByRole("switch", { name: "Quiet hours" }).click();

    await expect(getButton(page, new RegExp(`^Notification: .*${title}`))).toBeVisible({
      timeout: JOB_TIMEOUT_MS,
    });
  });
});
