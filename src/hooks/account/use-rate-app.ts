import { isAvailableAsync, requestReview, storeUrl } from "expo-store-review";

import { useToast } from "@/components/ui/toast";
import { useOpenLink } from "@/hooks/use-open-link";
import { buildReviewUrl } from "@/lib/account/store-links";

/**
 * Returns a function that opens the store's review page. The system's rating prompt has a quota and
 * may show nothing, so it serves only builds whose app config has no store listing.
 */
export function useRateApp(): () => void {
  const openLink = useOpenLink();
  const { showWarningToast, showErrorToast } = useToast();

  async function rateApp(): Promise<void> {
    const listingUrl = storeUrl();
    if (listingUrl) return openLink(buildReviewUrl(listingUrl));
    if (await isAvailableAsync()) return requestReview();
    return showWarningToast("This copy of Sevline didn't come from a store.");
  }

  return () => void rateApp().catch(showErrorToast);
}
