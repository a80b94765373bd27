import { z } from "zod";

import type { Context } from "../../context.ts";
import { ApiError, createFieldError } from "../../http/api-error.ts";
import { renderPage } from "../../http/html-page.ts";
import { definePublicRoute, type Route } from "../../http/route.ts";
import { html } from "../../lib/html.ts";
import { limitRequestsByAddress } from "../auth/address-limit.ts";
import { requireCredentials } from "../auth/credentials.ts";
import { findTotpCredential, requireSecondFactor } from "../auth/second-factor.ts";
import { deleteAccount } from "./delete-account.ts";

const DELETION_PATH = "/account/delete";

/**
 * Accepts any text, so that a validation error is shown on the page instead of as problem details.
 */
const formSchema = z.object({
  email: z.string().trim().toLowerCase().default(""),
  password: z.string().default(""),
  code: z.string().trim().default(""),
});

function renderForm(email: string, errorMessage: string | null): string {
  return renderPage(
    "Delete your account",
    html`<p>
        This removes your account, rules, alerts, bookmarks and saved searches at once, and cannot
        be undone. It does not cancel a subscription: do that in your app store.
      </p>
      <form method="post">
        ${errorMessage === null ? null : html`<p role="alert">${errorMessage}</p>`}
        <label
          >Email <input name="email" type="email" autocomplete="username" value="${email}" required
        /></label>
        <label
          >Password <input name="password" type="password" autocomplete="current-password" required
        /></label>
        <label
          >Two-factor or backup code, if you use one
          <input name="code" autocomplete="one-time-code"
        /></label>
        <button class="destructive">Delete my account</button>
      </form>`,
  );
}

/** The same checks as a sign-in, under the same limits. */
async function authenticateForm(
  context: Context,
  form: z.output<typeof formSchema>,
): Promise<string> {
  const { id } = await requireCredentials(context, form);
  if ((await findTotpCredential(context, id)) === undefined) return id;
  if (form.code === "") throw createFieldError("code", "Enter your two-factor or backup code too.");
  const type = /^\d{3} ?\d{3}$/.test(form.code) ? "totp" : "backup";
  await requireSecondFactor(context, id, { type, code: form.code });
  return id;
}

const showFormRoute = definePublicRoute({
  method: "get",
  path: DELETION_PATH,
  operationId: "getAccountDeletionPage",
  summary: "The web form that deletes an account",
  contentType: "text/html",
  response: z.string(),
  handle: async () => renderForm("", null),
});

const submitFormRoute = definePublicRoute({
  method: "post",
  path: DELETION_PATH,
  operationId: "submitAccountDeletionPage",
  summary: "Delete the account that the form's credentials identify",
  body: formSchema,
  contentType: "text/html",
  response: z.string(),
  async handle({ context, request, response, body }) {
    try {
      await limitRequestsByAddress(context, request);
      await deleteAccount(context, await authenticateForm(context, body));
      return renderPage("Your account is deleted", html`<p>Thank you for using Sevline.</p>`);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      response.status(error.status);
      return renderForm(body.email, error.message);
    }
  },
});

export const deletionPageRoutes: Route[] = [showFormRoute, submitFormRoute];
