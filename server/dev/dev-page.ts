import { ENTITLEMENT_STATES, PRODUCTS } from "../src/features/entitlements/tables.ts";
import { renderPage } from "../src/http/html-page.ts";
import { type Html, html } from "../src/lib/html.ts";
import { SEVERITIES } from "../src/lib/severity.ts";
import { getDevState } from "./dev-state.ts";
import { PURCHASE_OUTCOMES } from "./fake-store.ts";
import type { ReplayPlayer } from "./replay/replay-player.ts";
import type { StandIns } from "./stand-ins.ts";

function renderSelect(label: string, name: string, values: readonly string[], selected = ""): Html {
  const options = values.map(
    (value) => html`<option ${value === selected ? "selected" : ""}>${value}</option>`,
  );
  return html`<label
    >${label}
    <select name="${name}">
      ${options}
    </select></label
  >`;
}

function renderInput(label: string, name: string, value: string): Html {
  return html`<label>${label} <input name="${name}" value="${value}" required /></label>`;
}

function renderForm(action: string, buttonLabel: string, fields: Html[]): Html {
  return html`<form method="post" action="${action}">
    ${fields}<button>${buttonLabel}</button>
  </form>`;
}

function renderLog(heading: string, entries: Html[]): Html {
  const sections = entries
    .toReversed()
    .map((entry) => html`<section style="white-space:pre-line">${entry}</section>`);
  return html`<h2>${heading} (${entries.length})</h2>
    ${sections}`;
}

function renderReplayForm(player: ReplayPlayer): Html {
  const { time, remainingHours, queuedHours } = player.getStatus();
  const state = queuedHours > 0 ? "playing" : "paused";
  return html`<p>
      The replay is ${state} at ${time.toISOString()}, with ${String(remainingHours)} hours left.
    </p>
    ${renderForm("/dev/replay", "Play", [renderInput("Hours", "hours", String(remainingHours))])}`;
}

export function renderDevPage(standIns: StandIns): string {
  const { pushes, mails, posts, webhookUrls } = getDevState(standIns);
  const forms = [
    ...(standIns.replayPlayer ? [renderReplayForm(standIns.replayPlayer)] : []),
    renderForm("/dev/items", "Publish an item", [
      renderInput("Title", "title", "OpenSSL fixes a remote code execution flaw"),
      renderSelect("Severity", "severity", SEVERITIES),
    ]),
    renderForm("/dev/cves", "Publish a CVE", [
      renderInput("Vendor", "vendor", "Fortinet"),
      renderInput("Product", "product", "FortiOS"),
      renderInput("Title", "title", "Command injection in the FortiOS admin interface"),
      renderInput("Fixed version", "fixedVersion", "7.6.9"),
      renderInput("CVSS score", "score", "9.8"),
    ]),
    renderForm("/dev/kev-listings", "List a CVE in KEV", [
      renderInput("CVE", "cveId", ""),
      renderInput("Vendor", "vendor", "Fortinet"),
      renderInput("Product", "product", "FortiOS"),
      renderInput("Days until due", "daysUntilDue", "3"),
    ]),
    renderForm("/dev/subscriptions", "Send a billing event", [
      renderInput("Email", "email", "free@example.com"),
      renderSelect("Product", "product", PRODUCTS),
      renderSelect("State", "state", ENTITLEMENT_STATES),
    ]),
    renderForm("/dev/store-account", "Share a store account", [
      renderInput("Email", "email", "pro@example.com"),
      renderInput("Uses the store account of", "otherEmail", "free@example.com"),
    ]),
    renderForm("/dev/purchase-outcome", "Set how purchases end", [
      renderSelect("Outcome", "outcome", PURCHASE_OUTCOMES, standIns.store.outcome),
    ]),
    renderForm("/dev/push-status", "Set the push gateway", [
      renderSelect(
        "Status",
        "status",
        ["working", "failing"],
        standIns.pushGateway.isFailing ? "failing" : "",
      ),
    ]),
    renderForm("/dev/digests", "Send the digests due by then", [
      renderInput("Time", "time", new Date(Date.now() + 24 * 3600 * 1000).toISOString()),
    ]),
  ];

  return renderPage(
    "Dev controls",
    html`${forms}
      <h2>Webhook URLs</h2>
      <p>Slack: ${webhookUrls.slack}<br />Teams: ${webhookUrls.teams}</p>
      <p>Replace “alerts” with “archived” for a webhook that stops.</p>
      ${renderLog(
        "Pushed",
        pushes.map(({ title, body }) => html`<b>${title}</b><br />${body}`),
      )}
      ${renderLog(
        "Mailed",
        mails.map(({ to, subject, text }) => html`<b>${to}: ${subject}</b><br />${text}`),
      )}
      ${renderLog(
        "Posted",
        posts.map(({ channel, text }) => html`<b>${channel}</b><br />${text}`),
      )}`,
  );
}
