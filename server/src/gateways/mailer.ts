import { createTransport } from "nodemailer";

import type { Config } from "../config.ts";

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId?: string;
  headers?: Record<string, string>;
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
    sendMail: (mail) => transport.sendMail(mail).then(() => ({ status: "sent" }), toFailure),
  };
}
