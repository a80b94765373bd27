import { useQueryClient } from "@tanstack/react-query";

import { useOrgRequest } from "@/hooks/orgs/use-org-request";
import { useApi } from "@/hooks/use-api";
import { useRetrySafeSave } from "@/hooks/use-retry-safe-save";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { OrgMember, Team, TeamWebhook, WebhookChannel } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatRelativeTime } from "@/lib/format/dates";
import { describeName, type NameChange } from "@/lib/orgs/name-change";
import { buildRouting } from "@/lib/orgs/routing";
import { describeRuleFields } from "@/lib/rules/describe-rule-fields";

type TeamFields = Pick<Team, "name" | "memberIds">;

interface WebhookKey {
  id: string;
  channel: WebhookChannel;
}

interface RoutingChange {
  ruleId: string;
  /** The rule's team as last displayed. */
  originalTeamId: string | null;
  /** Null stops routing the rule. */
  teamId: string | null;
  webhookChannels: WebhookChannel[];
}

const WEBHOOK_PATH = "/orgs/current/teams/{id}/webhooks/{channel}";
const TEAM_PATH = "/orgs/current/teams/{id}";
const MAX_LISTED_MEMBERS = 8;

/** If an attempt whose response was lost did create the team, the next one renames it. */
export function useCreateTeam(): (body: TeamFields) => Promise<Team> {
  const api = useApi();
  const saveTeam = useRetrySafeSave<TeamFields, Team>((body, createdTeam) =>
    createdTeam
      ? unwrapData(api.PATCH(TEAM_PATH, { params: { path: { id: createdTeam.id } }, body }))
      : unwrapData(api.POST("/orgs/current/teams", { body })),
  );
  return useOrgRequest((_api, body) => saveTeam(body));
}

export function useRenameTeam(id: string): (change: NameChange) => Promise<Team> {
  const saveChanges = useSaveChanges();
  return useOrgRequest((api, { name, originalName }) =>
    saveChanges({
      original: { name: originalName },
      edited: { name },
      sendChanges: (body) => unwrapData(api.PATCH(TEAM_PATH, { params: { path: { id } }, body })),
      describeValues: describeName,
    }),
  );
}

/** Ignores the ids of people who are not among `members`, because they have left since. */
export function useSetTeamMembers(
  id: string,
  members: OrgMember[],
): (change: { memberIds: string[]; originalIds: string[] }) => Promise<Team> {
  const saveChanges = useSaveChanges();
  const findMembers = (ids: string[] = []): OrgMember[] =>
    members.filter((member) => ids.includes(member.id));
  const toFields = (ids: string[]): Pick<Team, "memberIds"> => ({
    memberIds: findMembers(ids)
      .map((member) => member.id)
      .sort(),
  });
  return useOrgRequest((api, { memberIds, originalIds }) =>
    saveChanges({
      original: toFields(originalIds),
      edited: toFields(memberIds),
      sendChanges: (body) => unwrapData(api.PATCH(TEAM_PATH, { params: { path: { id } }, body })),
      describeValues: ({ memberIds: currentIds = [] }) => [
        formatCount(currentIds.length, "member"),
        ...findMembers(currentIds)
          .slice(0, MAX_LISTED_MEMBERS)
          .map(({ email }) => email),
      ],
    }),
  );
}

/** Calls `onDeleted` before the refetch, so that the team's screen can close with its content. */
export function useDeleteTeam(id: string, onDeleted: () => void): () => Promise<void> {
  const queryClient = useQueryClient();
  return useOrgRequest(async (api) => {
    await unwrapData(api.DELETE(TEAM_PATH, { params: { path: { id } } }));
    void queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
    onDeleted();
  });
}

/**
 * `connectedAt` is the last displayed value. It identifies the webhook's version, since the URL is
 * secret.
 */
export function useSetWebhook(
  path: WebhookKey,
): (change: { url: string; connectedAt: string | null }) => Promise<Team> {
  const saveChanges = useSaveChanges();
  return useOrgRequest((api, { url, connectedAt }) =>
    saveChanges<Pick<TeamWebhook, "connectedAt">, Team>({
      original: { connectedAt },
      edited: { connectedAt: new Date().toISOString() },
      sendChanges: ({ expected }) =>
        unwrapData(api.PUT(WEBHOOK_PATH, { params: { path }, body: { url, expected } })),
      describeValues: (current) => [
        current.connectedAt
          ? `Another URL, saved ${formatRelativeTime(current.connectedAt, new Date())}`
          : "Not connected",
      ],
    }),
  );
}

export function useDeleteWebhook(path: WebhookKey): () => Promise<void> {
  const queryClient = useQueryClient();
  return useOrgRequest(async (api) => {
    await unwrapData(api.DELETE(WEBHOOK_PATH, { params: { path } }));
    void queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
  });
}

export function useSendMissedPosts(path: WebhookKey): () => Promise<unknown> {
  return useOrgRequest((api) =>
    unwrapData(api.POST(`${WEBHOOK_PATH}/missed-posts`, { params: { path } })),
  );
}

export function useDismissMissedPosts(path: WebhookKey): () => Promise<unknown> {
  return useOrgRequest((api) =>
    unwrapData(api.DELETE(`${WEBHOOK_PATH}/missed-posts`, { params: { path } })),
  );
}

/** The returned function resolves to whether the service accepted the test message. */
export function useTestWebhook(path: WebhookKey): () => Promise<boolean> {
  return useOrgRequest(async (api) => {
    const team = await unwrapData(api.POST(`${WEBHOOK_PATH}/test`, { params: { path } }));
    const webhook = team.webhooks.find(({ channel }) => channel === path.channel);
    return webhook?.lastResult?.status === "sent";
  });
}

/** Reads the rule first, because its push and email channels must be preserved. */
export function useChangeRouting(): (change: RoutingChange) => Promise<void> {
  const queryClient = useQueryClient();
  const saveChanges = useSaveChanges();
  return useOrgRequest(async (api, { ruleId, originalTeamId, teamId, webhookChannels }) => {
    const params = { path: { id: ruleId } };
    const rule = await unwrapData(api.GET("/rules/{id}", { params }));
    await saveChanges({
      original: { orgTeamId: originalTeamId, channels: rule.channels },
      edited: buildRouting(rule, teamId, webhookChannels),
      sendChanges: (body) => unwrapData(api.PATCH("/rules/{id}", { params, body })),
      describeValues: (values) => describeRuleFields(values),
    });
    await queryClient.invalidateQueries({ queryKey: queryKeys.rules.list });
  });
}
