import { expect, test } from "vitest";

import { setUpUpgradedServer } from "./upgraded-server.ts";

const { signInAs } = setUpUpgradedServer(`
  insert into digest_settings (user_id, frequency, hour, weekday)
  select id, 'off', 8, 1 from users where email = 'admin@example.com'`);

test.each([
  ["a digest that is on", "pro", true],
  ["a digest that is off", "admin", false],
  ["no digest", "free", false],
] as const)(
  "an account with %s (%s) has isEmailConfirmed %s",
  async (_name, accountName, expected) => {
    const user = await signInAs(accountName);

    expect((await user.getBody("/me")).isEmailConfirmed).toBe(expected);
  },
);
