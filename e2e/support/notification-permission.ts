import type { Page } from "@playwright/test";

import type { PermissionStatus } from "@/services/notification-service";

/** Sets the preview's permission for every later page load. The default is "granted". */
export async function setNotificationPermission(
  page: Page,
  status: PermissionStatus,
): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem("sevline.notificationPermission", value),
    status,
  );
}
