import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { renderPage } from "../../http/html-page.ts";
import { definePublicRoute, defineRoute, type Route } from "../../http/route.ts";
import { html } from "../../lib/html.ts";
import { requireFeature } from "../entitlements/require-feature.ts";
import { digestInputSchema, digestSchema } from "./schemas.ts";
import { getDigest, updateDigest } from "./settings.ts";
import { UNSUBSCRIBE_PATH, unsubscribeUser } from "./unsubscribe.ts";

const tokenQuerySchema = z.object({ token: z.string().default("") });

const getDigestRoute = defineRoute({
  method: "get",
  path: "/digest",
  operationId: "getDigest",
  summary: "Get the digest's schedule and the rules that it covers",
  response: digestSchema,
  handle: ({ context, user }) => getDigest(context, user),
});

const setDigestRoute = defineRoute({
  method: "put",
  path: "/digest",
  operationId: "setDigest",
  summary: "Set the digest's schedule; an omitted field stays as it is",
  body: digestInputSchema.extend({ expected: expectedValuesSchema }),
  response: digestSchema,
  async handle({ context, user, body: { expected, ...changes } }) {
    if (changes.frequency !== "off") requireFeature(user.tier, "digests");
    await updateDigest(context, user.id, changes, expected);
    return getDigest(context, user);
  },
});

const unsubscribePageRoute = definePublicRoute({
  method: "get",
  path: UNSUBSCRIBE_PATH,
  operationId: "getUnsubscribePage",
  summary: "Ask for confirmation; it changes nothing, because mail scanners follow links",
  query: tokenQuerySchema,
  contentType: "text/html",
  response: z.string(),
  handle: async () =>
    renderPage(
      "Stop your digest?",
      html`<p>Your rules, push notifications and inbox carry on.</p>
        <form method="post"><button>Unsubscribe</button></form>`,
    ),
});

const unsubscribeRoute = definePublicRoute({
  method: "post",
  path: UNSUBSCRIBE_PATH,
  operationId: "unsubscribeFromDigest",
  summary: "Turn the digest off (RFC 8058 one-click unsubscribe)",
  query: tokenQuerySchema,
  contentType: "text/html",
  response: z.string(),
  async handle({ context, query, response }) {
    if (await unsubscribeUser(context, query.token)) {
      return renderPage(
        "You are unsubscribed",
        html`<p>You can turn the digest on again in Sevline, under Alerts.</p>`,
      );
    }
    response.status(400);
    return renderPage(
      "This link does not work",
      html`<p>Turn the digest off in Sevline, under Alerts.</p>`,
    );
  },
});

export const digestRoutes: Route[] = [
  getDigestRoute,
  setDigestRoute,
  unsubscribePageRoute,
  unsubscribeRoute,
];
