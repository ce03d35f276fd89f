export interface Cryptography {
  createUuid(): string;
  /** Resolves to the digest in lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
