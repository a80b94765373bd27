import { Histogram, Registry } from "prom-client";

/** The metrics that one process records. No label may identify a user. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<"method" | "route" | "status">;
  fetchToPushDuration: Histogram;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  return {
    registry,
    requestDuration: new Histogram({
      name: "sevline_request_duration_seconds",
      help: "Duration of a request, by the route's pattern.",
      labelNames: ["method", "route", "status"],
      buckets: [0.005, 0.015, 0.05, 0.1, 0.3, 1, 3, 9],
      registers: [registry],
    }),
    fetchToPushDuration: new Histogram({
      name: "sevline_fetch_to_push_seconds",
      help: "Time from fetching an item or its change until the relay accepts the push.",
      buckets: [1, 2, 5, 10, 30, 60, 120, 300, 900],
      registers: [registry],
    }),
  };
}
