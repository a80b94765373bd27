import { Secret, TOTP } from "otpauth";

const STEP_TOLERANCE = 1;

export function generateTotpSecret(): string {
  return new Secret({ size: 20 }).base32;
}

/** The `otpauth://` URI that an authenticator app reads from the QR code. */
export function buildTotpUri(secret: string, email: string): string {
  return new TOTP({ issuer: "Sevline", label: email, secret }).toString();
}

/** Returns the 30-second time step that `code` belongs to, or null when it is not valid at `now`. */
export function findTotpStep(secret: string, code: string, now: Date): number | null {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  // Authenticator apps show and copy a code as "123 456".
  const token = code.normalize("NFKC").replace(/\D/g, "");
  const stepOffset = totp.validate({ token, timestamp, window: STEP_TOLERANCE });
  return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
}
