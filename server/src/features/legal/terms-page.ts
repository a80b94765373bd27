import { renderPage } from "../../http/html-page.ts";
import { CVE_NOTICE, NVD_NOTICE } from "../../lib/data-notices.ts";
import { html } from "../../lib/html.ts";

export function renderTermsPage(contactEmail: string): string {
  return renderPage(
    "Terms of use",
    html`<p>These terms apply when you use Sevline.</p>
      <h2>The service</h2>
      <p>
        Sevline gathers public security notices and scores and classifies them automatically. Items
        can be late, incomplete or wrong, and an alert can fail to arrive, so check the original
        before you act. A framework match shows relevance. It is not legal advice and does not show
        that you comply.
      </p>
      <h2>Your account</h2>
      <p>
        Keep your password and backup codes safe. Do not use Sevline to break the law or to disrupt
        the service. You can delete your account at any time.
      </p>
      <h2>Subscriptions</h2>
      <p>
        Sevline Pro is billed by your app store at the price shown before you buy. It renews each
        month or year until you cancel in the store's subscription settings, at least 24 hours
        before the renewal. Each store account can have one 7-day free trial, which becomes a paid
        subscription unless you cancel. The store handles refunds. Deleting your account does not
        cancel a subscription. Enterprise is provided under its own agreement.
      </p>
      <h2>Content</h2>
      <p>
        Articles belong to their publishers. ${NVD_NOTICE} EPSS scores come from
        <a href="https://www.first.org/epss">FIRST</a>, and the Known Exploited Vulnerabilities
        catalogue from CISA. The list of exploit modules comes from Rapid7's Metasploit Framework,
        under the BSD-3-Clause licence.
      </p>
      <p>CVE records come from the CVE List. ${CVE_NOTICE}</p>
      <h2>Liability</h2>
      <p>
        As far as the law allows, Sevline is provided as it is, and we are not liable for losses
        that come from relying on it. Your rights as a consumer are not affected.
      </p>
      <h2>Contact</h2>
      <p><a href="mailto:${contactEmail}">${contactEmail}</a></p>`,
  );
}
