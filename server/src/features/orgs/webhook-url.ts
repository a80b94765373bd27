import { createFieldError } from "../../http/api-error.ts";
import type { WebhookChannel } from "./tables.ts";

const SLACK_HOSTS = ["hooks.slack.com", "hooks.slack-gov.com"];
/** The commercial cloud, then the US government's GCC, GCC High and DoD. */
const TEAMS_HOST_SUFFIXES = [
  ".environment.api.powerplatform.com",
  ".environment.api.gov.powerplatform.microsoft.us",
  ".environment.api.high.powerplatform.microsoft.us",
  ".environment.api.appsplatform.us",
];
const RETIRED_CONNECTOR_HOST = /(^|\.)(webhook\.office|outlook\.office|outlook\.office365)\.com$/;
const EXPIRED_WORKFLOW_HOST_SUFFIX = ".logic.azure.com";

function findSlackUrlProblem({ host, pathname }: URL): string | null {
  if (SLACK_HOSTS.includes(host) && /^\/services\/./.test(pathname)) return null;
  if (/^\/(triggers|workflows)\//.test(pathname)) {
    return "This is a Slack workflow URL. Add an Incoming Webhook to the channel and paste its URL.";
  }
  return "Paste the URL of a Slack Incoming Webhook, on hooks.slack.com.";
}

function findTeamsUrlProblem({ host, searchParams }: URL): string | null {
  if (RETIRED_CONNECTOR_HOST.test(host)) {
    return "Microsoft has retired Office 365 connectors. In the channel, open Workflows, create a webhook workflow and paste its URL.";
  }
  if (host.endsWith(EXPIRED_WORKFLOW_HOST_SUFFIX)) {
    return "Microsoft has retired this kind of workflow URL. Open the workflow in Teams and copy its current URL.";
  }
  if (!TEAMS_HOST_SUFFIXES.some((suffix) => host.endsWith(suffix)))
    return "Paste the URL of a Teams workflow, on powerplatform.com or a US government cloud.";
  if (!searchParams.get("sig")) {
    return "This URL has no signature. Let “Anyone” trigger the workflow, then copy its whole URL.";
  }
  return null;
}

function findUrlProblem(channel: WebhookChannel, url: URL, allowedHosts: string[]): string | null {
  const isAllowedHost = allowedHosts.some((host) =>
    [url.hostname, url.host].includes(host.toLowerCase()),
  );
  if (isAllowedHost && ["http:", "https:"].includes(url.protocol)) return null;
  if (url.protocol !== "https:") return "A webhook URL starts with https://.";
  if (url.username !== "" || url.password !== "")
    return "A webhook URL has no user name or password.";
  return channel === "slack" ? findSlackUrlProblem(url) : findTeamsUrlProblem(url);
}

/** Returns the normalised URL, or throws a field error that does not quote it. */
export function parseWebhookUrl(
  channel: WebhookChannel,
  text: string,
  allowedHosts: string[],
): string {
  if (!URL.canParse(text))
    throw createFieldError("url", "Paste the whole URL, starting with https://.");
  const url = new URL(text);
  const problem = findUrlProblem(channel, url, allowedHosts);
  if (problem !== null) throw createFieldError("url", problem);
  return url.href;
}
