import { z } from "zod";

import { PRODUCTS } from "../src/features/entitlements/tables.ts";
import { defineRoute, type Route } from "../src/http/route.ts";
import type { StandIns } from "./stand-ins.ts";

/**
 * The routes that the app's fake billing and fake push call. They are reachable from a phone, so
 * each acts only on the signed-in user and offers only what a real store or push service would.
 */
export function createDeviceRoutes({ store, pushGateway }: StandIns): Route[] {
  return [
    defineRoute({
      method: "get",
      path: "/dev/store",
      operationId: "getStoreAccount",
      summary: "The user's store account",
      response: z.unknown(),
      handle: async ({ user }) => ({
        isAvailable: store.outcome !== "unavailable",
        hasUsedTrial: store.getSubscription(user.id) !== null,
        subscription: store.getSubscription(user.id),
      }),
    }),
    defineRoute({
      method: "post",
      path: "/dev/store/purchases",
      operationId: "purchaseProduct",
      summary: "Buy a product",
      body: z.object({ product: z.enum(PRODUCTS).exclude(["enterprise"]) }),
      response: z.unknown(),
      handle: async ({ user, body }) => ({ outcome: await store.purchase(user.id, body.product) }),
    }),
    defineRoute({
      method: "post",
      path: "/dev/store/restorations",
      operationId: "restorePurchases",
      summary: "Restore the subscription of the user's store account",
      response: z.unknown(),
      async handle({ user }) {
        await store.restore(user.id);
        return {};
      },
    }),
    defineRoute({
      method: "get",
      path: "/dev/pushes",
      operationId: "listPushes",
      summary: "The pushes sent to the user, oldest first",
      response: z.unknown(),
      handle: async ({ user }) => ({
        items: pushGateway.sends.filter(({ userId }) => userId === user.id),
      }),
    }),
  ];
}
