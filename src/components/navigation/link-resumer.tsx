import { addEventListener as addLinkListener, getLinkingURL } from "expo-linking";
import { router, usePathname, useSitemap, type Href, type SitemapType } from "expo-router";
import { useEffect, useRef } from "react";

import { useAppSelector } from "@/store/store";

/**
 * The routes that pushes and shared links open. They are read-only, so any account may resume them.
 */
const DETAIL_PATH_PATTERN = /^\/(share|items|cves)\//;

/** Returns "/items/1" for "sevline://items/1" and for "https://sevline.example/items/1". */
function getLinkPath(url: string): string {
  return url.replace(/^(https?:\/\/[^/]+|[\w+.-]+:)\/*/, "/");
}

/** Returns "search" for "/search?q=vpn" and for "./(tabs)/search/index.tsx". */
function getFirstSegment(path: string): string {
  return /(?:^|\/)([\w-]+)/.exec(path)?.[1] ?? "";
}

/** Whether `path` is under a route that needs a session, unlike a launch from the home screen. */
function isProtectedPath(path: string, { contextKey, children }: SitemapType): boolean {
  if (/\(auth\)|welcome/.test(contextKey)) return false;
  if (children.length > 0) return children.some((child) => isProtectedPath(path, child));
  return path !== "/" && getFirstSegment(contextKey) === getFirstSegment(path);
}

/** Opens, after the sign-in, the link or the detail screen that could not be shown without one. */
export function LinkResumer(): null {
  const { isSignedIn, endReason } = useAppSelector((state) => state.session);
  const sitemap = useSitemap();
  const pathname = usePathname();
  const pendingPath = useRef(isSignedIn ? "/" : getLinkPath(getLinkingURL() ?? "/"));
  const lastPathname = useRef(pathname);

  useEffect(() => {
    if (isSignedIn) return undefined;
    if (endReason !== null && DETAIL_PATH_PATTERN.test(lastPathname.current)) {
      pendingPath.current = lastPathname.current;
    }
    const subscription = addLinkListener("url", ({ url }) => {
      pendingPath.current = getLinkPath(url);
    });
    return () => subscription.remove();
  }, [isSignedIn, endReason]);

  useEffect(() => {
    if (!isSignedIn) return;
    lastPathname.current = pathname;
    // A sign-in navigates to the feed. A screen opened before that would be dismissed.
    if (pathname !== "/feed") return;
    const path = pendingPath.current;
    pendingPath.current = "/";
    if (sitemap && isProtectedPath(path, sitemap)) router.navigate(path as Href);
  }, [isSignedIn, pathname, sitemap]);

  return null;
}
