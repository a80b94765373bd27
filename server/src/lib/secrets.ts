import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
} from "node:crypto";

const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export interface Keys {
  signing: KeyObject;
  encryption: Uint8Array;
  hashing: Uint8Array;
  /** The keys of `PREVIOUS_APP_SECRET`, which only verify and decrypt. */
  previous?: Keys;
}

export function deriveKeys(appSecret: string): Keys {
  const deriveKey = (purpose: string): Uint8Array<ArrayBuffer> =>
    new Uint8Array(hkdfSync("sha256", appSecret, "sevline", purpose, 32));
  return {
    signing: createSecretKey(deriveKey("signing")),
    encryption: deriveKey("encryption"),
    hashing: deriveKey("hashing"),
  };
}

/** A keyed hash, so that a database dump alone is not enough to brute-force a short code. */
export function hashSecret(keys: Keys, secret: string): string {
  return createHmac("sha256", keys.hashing).update(secret).digest("base64url");
}

/** AES-256-GCM. The result is the base64 of IV, authentication tag and ciphertext. */
export function encryptSecret(keys: Keys, plaintext: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv("aes-256-gcm", keys.encryption, iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString("base64");
}

function decryptWithKey(key: Uint8Array, encrypted: string): string {
  const bytes = Buffer.from(encrypted, "base64");
  const ciphertextStart = IV_BYTES + AUTH_TAG_BYTES;
  const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(IV_BYTES, ciphertextStart));
  return Buffer.concat([
    decipher.update(bytes.subarray(ciphertextStart)),
    decipher.final(),
  ]).toString();
}

export function decryptSecret({ encryption, previous }: Keys, encrypted: string): string {
  try {
    return decryptWithKey(encryption, encrypted);
  } catch (error) {
    if (previous === undefined) throw error;
    return decryptWithKey(previous.encryption, encrypted);
  }
}
