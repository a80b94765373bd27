export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Persists the session's tokens between launches. */
export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
  /** The refresh tokens of sessions that were signed out here and that the server has yet to end. */
  loadPendingSignOuts(): Promise<string[]>;
  savePendingSignOuts(refreshTokens: string[]): Promise<void>;
}
