export interface SampleWeakness {
  cweId: string;
  name: string;
  /** Completes the sentence "It lets …". */
  impact: string;
  score: number;
  vector: string;
}

function defineWeakness(
  cweNumber: number,
  name: string,
  score: number,
  metrics: string,
  impact: string,
): SampleWeakness {
  return { cweId: `CWE-${cweNumber}`, name, impact, score, vector: `CVSS:3.1/${metrics}` };
}

export const WEAKNESSES = {
  commandInjection: defineWeakness(
    78,
    "command injection",
    9.8,
    "AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H",
    "a remote attacker run commands as root",
  ),
  scripting: defineWeakness(
    79,
    "cross-site scripting",
    5.4,
    "AV:N/AC:L/PR:L/UI:R/S:C/C:L/I:L/A:N",
    "a signed-in user run scripts in an administrator's browser",
  ),
  traversal: defineWeakness(
    22,
    "path traversal",
    7.5,
    "AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:N/A:N",
    "a remote attacker read configuration files",
  ),
  disclosure: defineWeakness(
    200,
    "information disclosure",
    3.7,
    "AV:N/AC:H/PR:N/UI:N/S:U/C:L/I:N/A:N",
    "a remote attacker learn internal host names",
  ),
  sqlInjection: defineWeakness(
    89,
    "SQL injection",
    8.8,
    "AV:N/AC:L/PR:L/UI:N/S:U/C:H/I:H/A:H",
    "a signed-in user read and change the database",
  ),
  requestForgery: defineWeakness(
    918,
    "server-side request forgery",
    6.5,
    "AV:N/AC:L/PR:L/UI:N/S:U/C:H/I:N/A:N",
    "a signed-in user reach internal services",
  ),
  bypass: defineWeakness(
    287,
    "authentication bypass",
    9.1,
    "AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:N",
    "a remote attacker sign in as any user",
  ),
  exhaustion: defineWeakness(
    400,
    "denial of service",
    5.3,
    "AV:N/AC:L/PR:N/UI:N/S:U/C:N/I:N/A:L",
    "a remote attacker slow the service down",
  ),
  escalation: defineWeakness(
    269,
    "privilege escalation",
    7.8,
    "AV:L/AC:L/PR:L/UI:N/S:U/C:H/I:H/A:H",
    "a local user become an administrator",
  ),
  overflow: defineWeakness(
    787,
    "out-of-bounds write",
    8.1,
    "AV:N/AC:H/PR:N/UI:N/S:U/C:H/I:H/A:H",
    "a remote attacker corrupt memory and run code",
  ),
};
