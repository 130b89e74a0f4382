/** Secrets in the system keychain. A key has only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}
