import { z } from "zod";

import { createNotFoundError } from "../../http/api-error.ts";
import { definePublicRoute, type Route } from "../../http/route.ts";
import { buildShareBaseUrl } from "../../lib/share-url.ts";

const appleAssociationRoute = definePublicRoute({
  method: "get",
  path: "/.well-known/apple-app-site-association",
  operationId: "getAppleAppSiteAssociation",
  summary: "Lets the iOS app open share links",
  response: z.looseObject({}),
  async handle({ context }) {
    const { IOS_TEAM_ID, PUSH_IOS_TOPIC: bundleId, PUBLIC_URL } = context.config;
    if (IOS_TEAM_ID === undefined) throw createNotFoundError("address");
    const { pathname } = new URL(buildShareBaseUrl(PUBLIC_URL));
    const app = { appIDs: [`${IOS_TEAM_ID}.${bundleId}`], components: [{ "/": `${pathname}*` }] };
    return { applinks: { details: [app] } };
  },
});

const assetLinksRoute = definePublicRoute({
  method: "get",
  path: "/.well-known/assetlinks.json",
  operationId: "getAssetLinks",
  summary: "Lets the Android app open share links",
  response: z.array(z.looseObject({})),
  async handle({ context }) {
    const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = context.config;
    if (ANDROID_CERT_SHA256.length === 0) throw createNotFoundError("address");
    const target = {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    };
    return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
  },
});

export const associationRoutes: Route[] = [appleAssociationRoute, assetLinksRoute];
