export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Persists the session's tokens between launches. */
export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
