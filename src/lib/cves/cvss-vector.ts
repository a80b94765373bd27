interface MetricDefinition {
  label: string;
  /** The metric's abbreviations across CVSS v2, v3 and v4. */
  keys: string[];
  valueLabels: Record<string, string>;
}

interface MetricLabels {
  label: string;
  valueLabel: string;
}

const ATTACK_VECTOR: MetricDefinition = {
  label: "Attack from",
  keys: ["AV"],
  valueLabels: { N: "Network", A: "Adjacent network", L: "Local", P: "Physical access" },
};

const PRIVILEGES: MetricDefinition = {
  label: "Access needed",
  keys: ["PR", "Au"],
  valueLabels: {
    N: "No login",
    L: "User login",
    H: "Admin login",
    S: "Login",
    M: "Several logins",
  },
};

const USER_INTERACTION: MetricDefinition = {
  label: "Victim's part",
  keys: ["UI"],
  valueLabels: { N: "None", R: "User action", A: "User action", P: "Passive user action" },
};

const IMPACT_LABELS = { N: "None", L: "Low", H: "High", P: "Partial", C: "Complete" };

const METRICS: MetricDefinition[] = [
  ATTACK_VECTOR,
  PRIVILEGES,
  USER_INTERACTION,
  { label: "Complexity", keys: ["AC"], valueLabels: { L: "Low", M: "Medium", H: "High" } },
  { label: "Special conditions", keys: ["AT"], valueLabels: { N: "None", P: "Needed" } },
  { label: "Reaches other systems", keys: ["S"], valueLabels: { U: "No", C: "Yes" } },
  { label: "Confidentiality impact", keys: ["C", "VC"], valueLabels: IMPACT_LABELS },
  { label: "Integrity impact", keys: ["I", "VI"], valueLabels: IMPACT_LABELS },
  { label: "Availability impact", keys: ["A", "VA"], valueLabels: IMPACT_LABELS },
  { label: "Other systems' confidentiality", keys: ["SC"], valueLabels: IMPACT_LABELS },
  { label: "Other systems' integrity", keys: ["SI"], valueLabels: IMPACT_LABELS },
  { label: "Other systems' availability", keys: ["SA"], valueLabels: IMPACT_LABELS },
];

function findValueLabel(
  vector: string,
  { keys, valueLabels }: MetricDefinition,
): string | undefined {
  const metrics = vector.split("/").map((metric) => metric.split(":"));
  const value = metrics.find(([key = ""]) => keys.includes(key))?.[1];
  return value === undefined ? undefined : valueLabels[value];
}

/** Returns "Network · No login" for a v2, v3 or v4 vector, then any required user interaction. */
export function summarizeCvssVector(vector: string): string {
  const interaction = findValueLabel(vector, USER_INTERACTION);
  return [
    findValueLabel(vector, ATTACK_VECTOR),
    findValueLabel(vector, PRIVILEGES),
    interaction !== USER_INTERACTION.valueLabels.N && interaction,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** Returns a user-facing label for each base metric of a v2, v3 or v4 vector. */
export function listCvssMetricLabels(vector: string): MetricLabels[] {
  return METRICS.flatMap((metric) => {
    const valueLabel = findValueLabel(vector, metric);
    return valueLabel === undefined ? [] : [{ label: metric.label, valueLabel }];
  });
}
