import { getErrorMessage } from "../src/lib/error-message.ts";
import { DATABASE_URL, runAdminQuery } from "./databases.ts";

try {
  await runAdminQuery("select");
} catch (error) {
  const address = URL.canParse(DATABASE_URL) ? new URL(DATABASE_URL).host : "DATABASE_URL";
  console.error(
    `Cannot reach PostgreSQL at ${address} (${getErrorMessage(error)}). Start PostgreSQL 15 or newer, or set DATABASE_URL to its address.`,
  );
  process.exit(1);
}
