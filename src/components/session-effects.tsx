import { useAlertSync } from "@/hooks/alerts/use-alert-sync";
import { useBookmarkSync } from "@/hooks/bookmarks/use-bookmark-sync";
import { useItemSync } from "@/hooks/items/use-offline-items";
import {
  useAppIconBadge,
  useNotificationReceipts,
  useNotificationTaps,
} from "@/hooks/notifications/use-notification-events";
import { usePushRegistration } from "@/hooks/notifications/use-push-registration";
import { useProductInvitation } from "@/hooks/products/use-product-invitation";
import { useTierRefresh } from "@/hooks/session/use-tier-refresh";
import { useTaskSync } from "@/hooks/tasks/use-offline-tasks";

/** The effects of a signed-in session, in a component so that their updates render nothing else. */
export function SessionEffects(): null {
  usePushRegistration();
  useNotificationTaps();
  useNotificationReceipts();
  useAppIconBadge();
  useTierRefresh();
  useItemSync();
  useAlertSync();
  useBookmarkSync();
  useTaskSync();
  useProductInvitation();
  return null;
}
