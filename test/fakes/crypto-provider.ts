import { createHash, randomUUID } from "node:crypto";

export function createFakeCryptoProvider() {
  return {
    createUuid: () => randomUUID(),
    hashBytes: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
  };
}
