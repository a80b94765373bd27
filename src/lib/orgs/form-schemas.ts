import { array, object, string } from "yup";

import type { OrgRole, WebhookChannel } from "@/lib/api/types";

export const MAX_NAME_LENGTH = 60;

export const nameFormSchema = object({
  name: string()
    .trim()
    .required("Enter a name.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
});

export const joinFormSchema = object({
  code: string().trim().required("Enter the code from your invite."),
});

export const inviteFormSchema = object({
  email: string()
    .trim()
    .required("Enter their email address.")
    .email("Enter a valid email address."),
  role: string<OrgRole>().required(),
});

/** The server checks the URL's host and explains a rejection. */
export const webhookFormSchema = object({
  url: string().trim().required("Paste the webhook URL."),
});

export const teamMembersFormSchema = object({ memberIds: array(string().required()).required() });

export const routingFormSchema = object({
  ruleId: string().required("Choose a rule."),
  webhookChannels: array(string<WebhookChannel>().required()).required(),
});
