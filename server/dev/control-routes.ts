import { eq } from "drizzle-orm";
import type { Request } from "express";
import { z } from "zod";

import type { Context } from "../src/context.ts";
import { emailSchema } from "../src/features/auth/schemas.ts";
import { users } from "../src/features/auth/tables.ts";
import { cveIdSchema } from "../src/features/cves/schemas.ts";
import { enqueueDueDigests } from "../src/features/digests/enqueue-due-digests.ts";
import { ENTITLEMENT_STATES, PRODUCTS } from "../src/features/entitlements/tables.ts";
import { pollSource } from "../src/features/ingestion/poll-source.ts";
import { ApiError, createNotFoundError } from "../src/http/api-error.ts";
import { definePublicRoute, type Route } from "../src/http/route.ts";
import { severitySchema } from "../src/lib/severity.ts";
import { renderDevPage } from "./dev-page.ts";
import { getDevState } from "./dev-state.ts";
import { PURCHASE_OUTCOMES } from "./fake-store.ts";
import { assertLocalRequest } from "./local-requests.ts";
import { CVE_LIST_SOURCE_ID } from "./samples/sample-cve-list.ts";
import type { SampleHost } from "./samples/sample-host.ts";
import type { StandIns } from "./stand-ins.ts";

const KEV_SOURCE_ID = "cisa-kev";

function authorize(_context: Context, request: Request): void {
  assertLocalRequest(request);
}

/** A control accepts JSON from a test, or a form from the dev page, to which it then redirects. */
function defineControl<Body>(
  path: string,
  body: z.ZodType<Body>,
  apply: (context: Context, body: Body) => Promise<unknown> | unknown,
): Route {
  return definePublicRoute({
    method: "post",
    path,
    operationId: path,
    summary: path,
    authorize,
    body,
    async handle(input) {
      await apply(input.context, input.body);
      if (input.request.is("urlencoded")) input.response.status(303).location("/dev");
    },
  });
}

async function getUserId({ db }: Context, email: string): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (user === undefined) throw createNotFoundError("account");
  return user.id;
}

function getSampleHost({ sampleHost }: StandIns): SampleHost {
  if (sampleHost === null) throw new ApiError(409, "no_samples", "The samples are not loaded.");
  return sampleHost;
}

/** The routes behind the `/dev` page and the end-to-end tests. They accept only local requests. */
export function createControlRoutes(standIns: StandIns): Route[] {
  const { store, pushGateway } = standIns;
  return [
    definePublicRoute({
      method: "get",
      path: "/dev",
      operationId: "getDevPage",
      summary: "The dev page",
      contentType: "text/html",
      authorize,
      response: z.string(),
      handle: async () => renderDevPage(standIns),
    }),
    definePublicRoute({
      method: "get",
      path: "/dev/state",
      operationId: "getDevState",
      summary: "What was pushed, mailed and posted",
      authorize,
      response: z.unknown(),
      handle: async () => getDevState(standIns),
    }),
    defineControl(
      "/dev/items",
      z.object({ title: z.string(), summary: z.string().optional(), severity: severitySchema }),
      (context, item) => pollSource(context, getSampleHost(standIns).publishItem(item).sourceId),
    ),
    defineControl(
      "/dev/cves",
      z.object({
        vendor: z.string(),
        product: z.string(),
        title: z.string(),
        fixedVersion: z.string(),
        score: z.coerce.number().min(0).max(10),
      }),
      (context, cve) => {
        getSampleHost(standIns).publishCve(cve);
        return pollSource(context, CVE_LIST_SOURCE_ID);
      },
    ),
    defineControl(
      "/dev/kev-listings",
      z.object({
        cveId: cveIdSchema,
        vendor: z.string(),
        product: z.string(),
        daysUntilDue: z.coerce.number().int(),
      }),
      (context, listing) => {
        getSampleHost(standIns).publishKevListing(listing);
        return pollSource(context, KEV_SOURCE_ID);
      },
    ),
    defineControl(
      "/dev/replay",
      z.object({ hours: z.coerce.number().int().min(1) }),
      (_, { hours }) => standIns.replayPlayer?.playHours(hours),
    ),
    defineControl(
      "/dev/subscriptions",
      z.object({
        email: emailSchema,
        product: z.enum(PRODUCTS),
        state: z.enum(ENTITLEMENT_STATES),
      }),
      async (context, { email, product, state }) =>
        store.setSubscription(await getUserId(context, email), product, state),
    ),
    defineControl(
      "/dev/store-account",
      z.object({ email: emailSchema, otherEmail: emailSchema }),
      async (context, { email, otherEmail }) =>
        store.shareStoreAccount(
          await getUserId(context, email),
          await getUserId(context, otherEmail),
        ),
    ),
    defineControl(
      "/dev/purchase-outcome",
      z.object({ outcome: z.enum(PURCHASE_OUTCOMES) }),
      (_, { outcome }) => {
        store.outcome = outcome;
      },
    ),
    defineControl(
      "/dev/push-status",
      z.object({ status: z.enum(["working", "failing"]) }),
      (_, { status }) => {
        pushGateway.isFailing = status === "failing";
      },
    ),
    defineControl("/dev/digests", z.object({ time: z.coerce.date() }), (context, { time }) =>
      enqueueDueDigests({ ...context, clock: { now: () => time } }),
    ),
  ];
}
