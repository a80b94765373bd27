import { inAppDialogs } from "@/services/in-app-dialogs";
import type { Services } from "@/services/services";
import type { SharedFile } from "@/services/sharing";

import { browserNotifications } from "./browser-notifications";
import { PreviewDateField } from "./date-field";
import { previewChrome } from "./preview-chrome";
import { PreviewSwitch } from "./switch";
import { syncPreviewTheme } from "./theme-sync";

const TOKENS_KEY = "sevline.tokens";
const PENDING_SIGN_OUTS_KEY = "sevline.pendingSignOuts";

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for the device services that throw or do nothing in a browser. */
export const browserServices = {
  tokenStore: {
    loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? "null"),
    saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
    loadPendingSignOuts: async () =>
      JSON.parse(localStorage.getItem(PENDING_SIGN_OUTS_KEY) ?? "[]"),
    savePendingSignOuts: async (refreshTokens) =>
      localStorage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(refreshTokens)),
  },
  dialogs: inAppDialogs,
  sharing: {
    async shareText(text) {
      const isConfirmed = await inAppDialogs.confirm({
        title: "Share",
        message: text,
        confirmLabel: "Copy",
      });
      if (isConfirmed) await navigator.clipboard.writeText(text);
    },
    shareFile: downloadFile,
    deleteSharedFiles: async () => {},
  },
  openLink: async (url) => void window.open(url, "_blank", "noopener"),
  setNativeColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === "unspecified" ? "light dark" : colorScheme;
    // The caller changes the Unistyles theme next.
    queueMicrotask(syncPreviewTheme);
  },
  notifications: browserNotifications,
  controls: { DateField: PreviewDateField, Switch: PreviewSwitch },
  chrome: previewChrome,
} satisfies Partial<Services>;
