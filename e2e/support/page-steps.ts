import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole("textbox", { name }).fill(text);
}
