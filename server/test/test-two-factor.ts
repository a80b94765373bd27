import { TOTP } from "otpauth";

import type { TestServer } from "./test-server.ts";
import type { TestUser } from "./test-users.ts";

/** Enables two-factor sign-in, then moves the clock past the step that confirmed it. */
export async function enableTwoFactor(server: TestServer, user: TestUser) {
  const { secret } = (await user.api.post("/me/totp/setup")).body;
  const generateCode = () =>
    new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
  const { body } = await user.api.post("/me/totp/confirm").send({ code: generateCode() });
  server.clock.advance({ seconds: 30 });
  return { secret: secret as string, backupCodes: body.backupCodes as string[], generateCode };
}
