import { DATABASE_URL, runAdminQuery } from "./databases.ts";

try {
  await runAdminQuery("select");
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  const address = URL.canParse(DATABASE_URL) ? new URL(DATABASE_URL).host : "DATABASE_URL";
  console.error(
    `Cannot reach PostgreSQL at ${address} (${message || code}). Start PostgreSQL 15 or newer, or set DATABASE_URL to its address.`,
  );
  process.exit(1);
}
