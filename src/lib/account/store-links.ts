import { Platform } from "react-native";

const APP_STORE = {
  name: "the App Store",
  subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
  reviewParameter: "action=write-review",
};

const GOOGLE_PLAY = {
  name: "Google Play",
  subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
  reviewParameter: "showAllReviews=true",
};

export const PLATFORM_STORE = Platform.OS === "ios" ? APP_STORE : GOOGLE_PLAY;

export function buildReviewUrl(listingUrl: string): string {
  const separator = listingUrl.includes("?") ? "&" : "?";
  return `${listingUrl}${separator}${PLATFORM_STORE.reviewParameter}`;
}
