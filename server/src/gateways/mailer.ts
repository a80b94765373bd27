import { createTransport, type SendMailOptions } from "nodemailer";

import type { Config } from "../config.ts";

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  /** Offered to mail clients for one-click unsubscribe (RFC 8058). */
  unsubscribeUrl?: string;
}

/** `reason` never contains the recipient's address, so it can be stored and logged. */
export type MailResult =
  | { status: "sent" }
  | { status: "failed"; reason: string; isRetryable: boolean };

export interface Mailer {
  sendMail(mail: Mail): Promise<MailResult>;
}

function toFailure(error: unknown): MailResult {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  return {
    status: "failed",
    reason: `SMTP error ${responseCode ?? code ?? "without a code"}`,
    isRetryable: responseCode === undefined || responseCode < 500,
  };
}

function toMessage({ unsubscribeUrl, ...mail }: Mail): SendMailOptions {
  if (unsubscribeUrl === undefined) return mail;
  const headers = {
    // A header that is not `prepared` is folded, which breaks some DKIM signers.
    "List-Unsubscribe": { prepared: true, value: `<${new URL(unsubscribeUrl).href}>` },
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
  };
  return { ...mail, headers };
}

export function createMailer({ SMTP_URL, MAIL_FROM, CONTACT_EMAIL }: Config): Mailer {
  if (SMTP_URL === undefined) {
    return {
      sendMail: async () => ({
        status: "failed",
        reason: "SMTP_URL is not configured",
        isRetryable: false,
      }),
    };
  }

  const transport = createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM ?? { name: "Sevline", address: CONTACT_EMAIL } },
  );
  return {
    sendMail: (mail) =>
      transport.sendMail(toMessage(mail)).then(() => ({ status: "sent" }), toFailure),
  };
}
