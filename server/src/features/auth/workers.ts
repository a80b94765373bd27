import type { Worker } from "../../jobs/worker.ts";

export const authWorkers: Worker[] = [];
