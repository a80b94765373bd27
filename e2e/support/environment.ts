/** Set these to run several copies of the end-to-end suite on one machine. */
export const API_PORT = process.env.E2E_API_PORT ?? "4100";
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? "8100";
export const DATABASE_NAME = process.env.E2E_DATABASE_NAME ?? `sevline_e2e_${API_PORT}`;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** The timeout for a result that the server's job queue produces. */
export const JOB_TIMEOUT_MS = 60_000;
