/** The part of the YAML at Gorush's `/api/config` that the server reads. */
export function buildRelayConfig({ sync = true, engine = "local" } = {}): string {
  return `core:\n  enabled: true\n  sync: ${sync}\nqueue:\n  engine: ${engine}\n`;
}
