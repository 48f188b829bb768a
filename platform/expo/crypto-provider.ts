import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import type { CryptoProvider } from "@/platform/crypto-provider";
import { encodeHex } from "@/utils/encode-hex";

export const cryptoProvider: CryptoProvider = {
  createUuid: randomUUID,
  // Hermes has no SharedArrayBuffer, which the parameter type of digest excludes.
  hashBytes: async (bytes) => encodeHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
};
