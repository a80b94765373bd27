import { z } from "zod";

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const portSchema = z.coerce.number().int().min(0).max(65_535);

const commaSeparatedSchema = z
  .string()
  .transform((text) => text.split(",").map((value) => value.trim()))
  .default([]);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "must be 32 hexadecimal bytes separated by colons");

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  APP_SECRET: z.string().min(32),
  PREVIOUS_APP_SECRET: z.string().min(32).optional(),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, "")),
  CONTACT_EMAIL: z.email(),
  PORT: portSchema.default(4000),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: z.string().default("127.0.0.1"),
  SERVER_ROLE: z.enum(["all", "api", "worker"]).default("all"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  PUSH_IOS_TOPIC: z.string().default("app.sevline"),
  IOS_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must be 10 capitals and digits")
    .optional(),
  ANDROID_PACKAGE: z.string().default("app.sevline"),
  ANDROID_CERT_SHA256: commaSeparatedSchema.pipe(z.array(fingerprintSchema)),
  APP_STORE_URL: httpUrlSchema.optional(),
  PLAY_STORE_URL: httpUrlSchema.optional(),
  BILLING_WEBHOOK_SECRET: z.string().optional(),
  NVD_API_KEY: z.string().optional(),
  SOURCES_FILE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  CORS_ORIGINS: commaSeparatedSchema,
  OUTBOUND_ALLOWED_HOSTS: commaSeparatedSchema,
});

export type Config = z.output<typeof configSchema>;

/** The settings of a command that only reads a source. None is required. */
const fetchConfigSchema = configSchema
  .pick({ CONTACT_EMAIL: true, SOURCES_FILE: true, OUTBOUND_ALLOWED_HOSTS: true })
  .partial({ CONTACT_EMAIL: true });

export type FetchConfig = z.output<typeof fetchConfigSchema>;

type Environment = Record<string, string | undefined>;

/** A variable that is set to the empty string is treated as unset. */
function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? "required" : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path[0]?.toString()}: ${issue.message}`,
    );
    throw new Error(`Invalid environment. ${problems.join("; ")}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseFetchConfig(environment: Environment): FetchConfig {
  return parseEnvironment(fetchConfigSchema, environment);
}
