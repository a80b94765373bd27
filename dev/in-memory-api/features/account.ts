import type { Handlers } from "../handler";
import { SAMPLE_TOKENS, type SessionState } from "./session";

export const SAMPLE_TOTP_SETUP = {
  secret: "JBSWY3DPEHPK3PXP",
  uri: "otpauth://totp/Sevline:analyst%40example.com?secret=JBSWY3DPEHPK3PXP&issuer=Sevline",
};

export const SAMPLE_BACKUP_CODES = Array.from({ length: 10 }, (_, index) => `7KQ2M-X9TP${index}`);

function issueBackupCodes({ state }: { state: SessionState }): { backupCodes: string[] } {
  Object.assign(state.me, { totpEnabled: true, backupCodesLeft: SAMPLE_BACKUP_CODES.length });
  return { backupCodes: SAMPLE_BACKUP_CODES };
}

export const accountHandlers: Handlers<SessionState> = {
  "POST /auth/totp": () => SAMPLE_TOKENS,
  "POST /auth/backup": () => SAMPLE_TOKENS,
  "POST /auth/reset/request": () => {},
  "POST /auth/reset/confirm": () => SAMPLE_TOKENS,
  "POST /me/email/code": () => {},
  "POST /me/email/change": () => {},
  "POST /me/email/confirm": ({ state }) => Object.assign(state.me, { isEmailConfirmed: true }),
  "POST /me/password": () => {},
  "POST /me/delete": () => {},
  "POST /me/totp/setup": () => SAMPLE_TOTP_SETUP,
  "POST /me/totp/confirm": issueBackupCodes,
  "POST /me/backup-codes": issueBackupCodes,
  "POST /me/totp/disable": ({ state }) => {
    Object.assign(state.me, { totpEnabled: false, backupCodesLeft: 0 });
  },
};
