import { renderPage } from "../../http/html-page.ts";
import { html } from "../../lib/html.ts";

export function renderPrivacyPage(contactEmail: string): string {
  return renderPage(
    "Privacy",
    html`<p>
        Sevline does not track you, shows no advertising and does not sell data. The app has no
        analytics and talks only to this server, until you open a link or buy a plan.
      </p>
      <h2>What we keep</h2>
      <ul>
        <li>Your email address and whether you confirmed it, and your time zone.</li>
        <li>A hash of your password, and when you last changed it.</li>
        <li>A new address that you have not confirmed, for up to three hours.</li>
        <li>With two-factor sign-in, its secret (encrypted) and hashes of your backup codes.</li>
        <li>
          Your rules, alerts, bookmarks, saved searches, pinned frameworks, quiet hours and digest
          settings.
        </li>
        <li>
          The products you follow, the versions you enter for them, and your tasks with their notes
          and history.
        </li>
        <li>A push token for each device on which you allow notifications.</li>
        <li>The state of your subscription. Your payment details stay with the app store.</li>
        <li>
          In an organisation, your role, teams, routed rules, decisions, assignments and the
          products you add to its list. Its members see these and your address.
        </li>
      </ul>
      <p>
        Recent searches and exported files stay on your device until you sign out. Our logs hold no
        email addresses, IP addresses or search text. To limit sign-in attempts, we count them for
        up to two hours under a keyed hash of the email or IP address.
      </p>
      <h2>Who else handles it</h2>
      <p>
        Notifications pass through Apple's or Google's push service, and email through our mail
        provider. Alerts that your organisation routes to Slack or Microsoft Teams go to those
        services.
      </p>
      <h2>Deleting it</h2>
      <p>
        Delete your account in Settings or <a href="account/delete">on the web</a>. That takes
        effect at once. Two things remain, neither with your address: a hash that records that a
        store account has used its free trial, and what belongs to an organisation. That is its
        plan, the products on its list, the decisions and notes you made for it, and the rules you
        routed to its teams, with their names and alerts.
      </p>
      <h2>Questions</h2>
      <p>
        For a copy or a correction of your data, write to
        <a href="mailto:${contactEmail}">${contactEmail}</a>.
      </p>`,
  );
}
