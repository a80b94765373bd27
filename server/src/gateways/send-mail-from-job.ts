import type { Context } from "../context.ts";
import type { Mail } from "./mailer.ts";

/**
 * Sends mail inside a job. A transient failure throws, so that the job is retried; a permanent one
 * is logged. Resolves to whether the mail was accepted.
 */
export async function sendMailFromJob(context: Context, mail: Mail): Promise<boolean> {
  const result = await context.gateways.mailer.sendMail(mail);
  if (result.status === "sent") return true;
  if (result.isRetryable) throw new Error(result.reason);
  context.logger.error({ reason: result.reason }, "Mail failed permanently");
  return false;
}
