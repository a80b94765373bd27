import { useQueryClient } from "@tanstack/react-query";

import { useOrgRequest } from "@/hooks/orgs/use-org-request";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Team, WebhookChannel } from "@/lib/api/types";
import { buildRouting } from "@/lib/orgs/routing";

type TeamFields = Pick<Team, "name" | "memberIds">;

interface WebhookKey {
  /** The team's id. */
  id: string;
  channel: WebhookChannel;
}

interface RoutingChange {
  ruleId: string;
  /** Null stops routing the rule. */
  teamId: string | null;
  webhookChannels: WebhookChannel[];
}

const WEBHOOK_PATH = "/orgs/current/teams/{id}/webhooks/{channel}";

export function useCreateTeam(): (body: TeamFields) => Promise<Team> {
  return useOrgRequest((api, body) => unwrapData(api.POST("/orgs/current/teams", { body })));
}

export function useUpdateTeam(id: string): (body: Partial<TeamFields>) => Promise<Team> {
  return useOrgRequest((api, body) =>
    unwrapData(api.PATCH("/orgs/current/teams/{id}", { params: { path: { id } }, body })),
  );
}

/** Calls `onDeleted` before the refetch, so that the team's screen can close with its content. */
export function useDeleteTeam(id: string, onDeleted: () => void): () => Promise<void> {
  const queryClient = useQueryClient();
  return useOrgRequest(async (api) => {
    await unwrapData(api.DELETE("/orgs/current/teams/{id}", { params: { path: { id } } }));
    void queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
    onDeleted();
  });
}

export function useSetWebhook(path: WebhookKey): (body: { url: string }) => Promise<Team> {
  return useOrgRequest((api, body) =>
    unwrapData(api.PUT(WEBHOOK_PATH, { params: { path }, body })),
  );
}

export function useDeleteWebhook(path: WebhookKey): () => Promise<unknown> {
  return useOrgRequest((api) => unwrapData(api.DELETE(WEBHOOK_PATH, { params: { path } })));
}

/** The returned function resolves to whether the service accepted the test message. */
export function useTestWebhook(path: WebhookKey): () => Promise<boolean> {
  return useOrgRequest(async (api) => {
    const team = await unwrapData(api.POST(`${WEBHOOK_PATH}/test`, { params: { path } }));
    const webhook = team.webhooks.find(({ channel }) => channel === path.channel);
    return webhook?.lastResult?.status === "sent";
  });
}

/** Reads the rule first, because its push and email channels must survive the change. */
export function useChangeRouting(): (change: RoutingChange) => Promise<void> {
  const queryClient = useQueryClient();
  return useOrgRequest(async (api, { ruleId, teamId, webhookChannels }) => {
    const params = { path: { id: ruleId } };
    const rule = await unwrapData(api.GET("/rules/{id}", { params }));
    const body = buildRouting(rule, teamId, webhookChannels);
    await unwrapData(api.PATCH("/rules/{id}", { params, body }));
    await queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
  });
}
