export interface CryptoProvider {
  createUuid(): string;
  /** Returns the SHA-256 digest in lower-case hex, computed by native code. */
  hashBytes(bytes: Uint8Array): Promise<string>;
}
