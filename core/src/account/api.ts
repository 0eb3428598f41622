export type SessionState =
  | { name: 'signed_out'; serverUrl: string | null }
  | { name: 'signed_in' | 'expired'; serverUrl: string; email: string };

export interface AccountApi {
  session(): Promise<SessionState>;
}
