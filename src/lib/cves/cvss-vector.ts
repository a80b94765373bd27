interface MetricDefinition {
  label: string;
  /** The metric's abbreviations across CVSS v2, v3 and v4. */
  keys: string[];
  readings: Record<string, string>;
}

interface MetricReading {
  label: string;
  reading: string;
}

const ATTACK_VECTOR: MetricDefinition = {
  label: "Attack from",
  keys: ["AV"],
  readings: { N: "Network", A: "Adjacent network", L: "Local", P: "Physical access" },
};

const PRIVILEGES: MetricDefinition = {
  label: "Access needed",
  keys: ["PR", "Au"],
  readings: { N: "No login", L: "User login", H: "Admin login", S: "Login", M: "Several logins" },
};

const USER_INTERACTION: MetricDefinition = {
  label: "Victim's part",
  keys: ["UI"],
  readings: { N: "None", R: "User action", A: "User action", P: "Passive user action" },
};

const IMPACT_READINGS = { N: "None", L: "Low", H: "High", P: "Partial", C: "Complete" };

const METRICS: MetricDefinition[] = [
  ATTACK_VECTOR,
  PRIVILEGES,
  USER_INTERACTION,
  { label: "Complexity", keys: ["AC"], readings: { L: "Low", M: "Medium", H: "High" } },
  { label: "Special conditions", keys: ["AT"], readings: { N: "None", P: "Needed" } },
  { label: "Reaches other systems", keys: ["S"], readings: { U: "No", C: "Yes" } },
  { label: "Confidentiality impact", keys: ["C", "VC"], readings: IMPACT_READINGS },
  { label: "Integrity impact", keys: ["I", "VI"], readings: IMPACT_READINGS },
  { label: "Availability impact", keys: ["A", "VA"], readings: IMPACT_READINGS },
  { label: "Other systems' confidentiality", keys: ["SC"], readings: IMPACT_READINGS },
  { label: "Other systems' integrity", keys: ["SI"], readings: IMPACT_READINGS },
  { label: "Other systems' availability", keys: ["SA"], readings: IMPACT_READINGS },
];

function findReading(vector: string, { keys, readings }: MetricDefinition): string | undefined {
  const metrics = vector.split("/").map((metric) => metric.split(":"));
  const value = metrics.find(([key = ""]) => keys.includes(key))?.[1];
  return value === undefined ? undefined : readings[value];
}

/** Returns "Network · No login" for a v2, v3 or v4 vector, then any user action that it needs. */
export function summarizeCvssVector(vector: string): string {
  const interaction = findReading(vector, USER_INTERACTION);
  return [
    findReading(vector, ATTACK_VECTOR),
    findReading(vector, PRIVILEGES),
    interaction !== USER_INTERACTION.readings.N && interaction,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Returns each base metric of a v2, v3 or v4 vector in the user's words. */
export function listCvssReadings(vector: string): MetricReading[] {
  return METRICS.flatMap((metric) => {
    const reading = findReading(vector, metric);
    return reading === undefined ? [] : [{ label: metric.label, reading }];
  });
}
