import { z } from "zod";

import { definePublicRoute, type Route } from "../../http/route.ts";
import { renderPrivacyPage } from "./privacy-page.ts";
import { renderTermsPage } from "./terms-page.ts";

const privacyRoute = definePublicRoute({
  method: "get",
  path: "/privacy",
  operationId: "getPrivacyPage",
  summary: "The privacy policy",
  contentType: "text/html",
  response: z.string(),
  handle: async ({ context }) => renderPrivacyPage(context.config.CONTACT_EMAIL),
});

const termsRoute = definePublicRoute({
  method: "get",
  path: "/terms",
  operationId: "getTermsPage",
  summary: "The terms of use",
  contentType: "text/html",
  response: z.string(),
  handle: async ({ context }) => renderTermsPage(context.config.CONTACT_EMAIL),
});

export const legalRoutes: Route[] = [privacyRoute, termsRoute];
