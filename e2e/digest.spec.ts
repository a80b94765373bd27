import { unwrapData, type ApiClient } from "@/lib/api/client";

import { confirmEmail, getMails, waitForMail, waitForMailedCode } from "./support/account-steps";
import { publishMatchingItem, waitForUnreadCount } from "./support/alert-steps";
import { publishItem, runDigests } from "./support/dev-controls";
import { createAccount, expect, test } from "./support/fixtures";
import { buildUniqueTitle } from "./support/item-steps";
import { clickButton, fillField } from "./support/page-steps";

async function getNextSendTime(api: ApiClient): Promise<string> {
  return (await unwrapData(api.GET("/digest"))).nextSendAt ?? "";
}

/** Returns a zone in which 08:00 is hours away, so that the real schedule cannot send the digest. */
function getDistantTimezone(): string {
  return new Date().getUTCHours() < 12 ? "Pacific/Honolulu" : "UTC";
}

test("a daily digest is scheduled for the chosen hour in the chosen time zone", async ({
  page,
  signUp,
}) => {
  const { email, api } = await signUp("/settings", "pro_monthly");
  await confirmEmail(api, email);
  await clickButton(page, "Email digest, Off");

  await page.getByRole("radio", { name: "Daily" }).click();
  await clickButton(page, /^Time, /);
  await page.getByRole("radio", { name: "08:00" }).click();
  await clickButton(page, "Time zone, UTC");
  await page.getByPlaceholder("City or country").fill("mumbai");
  await page.getByRole("checkbox", { name: /^Kolkata/ }).click();

  // 08:00 in Kolkata is 02:30 UTC.
  await expect.poll(() => getNextSendTime(api)).toMatch(/T02:30:00/);
});

test("at the next 08:00 local time, one email lists only the matched items", async () => {
  const { email, api } = await createAccount("pro_monthly");
  await confirmEmail(api, email);
  await unwrapData(api.PATCH("/me", { body: { timezone: getDistantTimezone() } }));
  await unwrapData(api.PUT("/digest", { body: { frequency: "daily", hour: 8 } }));
  const unmatchedTitle = buildUniqueTitle("Integer overflow in a font parser");
  await publishItem({ title: unmatchedTitle, severity: "critical" });
  const matchedTitle = await publishMatchingItem(api);
  await waitForUnreadCount(api, 1);
  const sendTime = await getNextSendTime(api);

  await runDigests(sendTime);
  await runDigests(sendTime);

  const { text } = await waitForMail(email, "daily digest");
  expect(text).toContain(matchedTitle);
  expect(text).not.toContain(unmatchedTitle);
  expect((await getMails(email)).filter(({ subject }) => /digest/.test(subject))).toHaveLength(1);
});

test("the first digest is scheduled once the emailed code confirms the address", async ({
  page,
  signUp,
}) => {
  const { email } = await signUp("/digest", "pro_monthly");
  await page.getByRole("radio", { name: "Daily" }).click();
  await clickButton(page, "Confirm email address");
  await clickButton(page, "Send code");
  await fillField(page, "Code", await waitForMailedCode(email, "confirmation code"));

  await clickButton(page, "Confirm address");

  await expect(page.getByText(/^\w{3} \d+ \w{3}, 08:00$/)).toBeVisible();
});
