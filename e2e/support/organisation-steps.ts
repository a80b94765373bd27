import { unwrapData, type ApiClient } from "@/lib/api/client";

import { waitForMailedCode } from "./account-steps";
import { getDevState } from "./dev-controls";
import { createAccount, type Account } from "./fixtures";

export const ORGANISATION_NAME = "Example Payments";
export const TEAM_NAME = "Fraud response";
export const CHAT_CHANNELS = ["slack", "teams"] as const;

type ChatChannel = (typeof CHAT_CHANNELS)[number];

/** Creates an Enterprise account and its organisation, and returns the account. */
export async function createAdmin(): Promise<Account> {
  const admin = await createAccount("enterprise");
  await unwrapData(admin.api.POST("/orgs", { body: { name: ORGANISATION_NAME } }));
  return admin;
}

/** Invites `email` and returns the invite code. */
export async function createInvite(adminApi: ApiClient, email: string): Promise<string> {
  await unwrapData(adminApi.POST("/orgs/current/invites", { body: { email } }));
  return waitForMailedCode(email, ORGANISATION_NAME);
}

export async function createMember(adminApi: ApiClient): Promise<Account> {
  const member = await createAccount();
  const code = await createInvite(adminApi, member.email);
  await unwrapData(member.api.POST("/orgs/join", { body: { code } }));
  return member;
}

/** Creates a team with all members of the organisation, and returns its id. */
export async function createTeam(adminApi: ApiClient): Promise<string> {
  const { members } = await unwrapData(adminApi.GET("/orgs/current"));
  const body = { name: TEAM_NAME, memberIds: members.map(({ id }) => id) };
  return (await unwrapData(adminApi.POST("/orgs/current/teams", { body }))).id;
}

export async function getWebhookUrl(channel: ChatChannel, webhookName: string): Promise<string> {
  return (await getDevState()).webhookUrls[channel].replace("alerts", webhookName);
}

/** Connects the team's Slack and Teams channels to the stand-in webhooks named `webhookName`. */
export async function connectWebhooks(
  adminApi: ApiClient,
  teamId: string,
  webhookName: string,
): Promise<void> {
  for (const channel of CHAT_CHANNELS) {
    await unwrapData(
      adminApi.PUT("/orgs/current/teams/{id}/webhooks/{channel}", {
        params: { path: { id: teamId, channel } },
        body: { url: await getWebhookUrl(channel, webhookName) },
      }),
    );
  }
}

/** Creates the rule "Skimmers", which alerts the team on every channel. */
export async function createRoutedRule(
  adminApi: ApiClient,
  teamId: string,
  keyword: string,
): Promise<void> {
  await unwrapData(
    adminApi.POST("/rules", {
      body: {
        name: "Skimmers",
        keywords: [keyword],
        orgTeamId: teamId,
        channels: ["push", ...CHAT_CHANNELS],
      },
    }),
  );
}

/** Returns the channel of each post to `webhookName` that contains `text`, sorted. */
export async function listPostChannels(webhookName: string, text: string): Promise<string[]> {
  const { posts } = await getDevState();
  return posts
    .filter((post) => post.webhookName === webhookName && post.text.includes(text))
    .map((post) => post.channel)
    .toSorted();
}
