import { createHash, type Hash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

function hashPath(hash: Hash, inputPath: string): void {
  hash.update(path.basename(inputPath));
  if (fs.statSync(inputPath).isDirectory()) {
    for (const name of fs.readdirSync(inputPath).sort()) {
      hashPath(hash, path.join(inputPath, name));
    }
  } else {
    hash.update(fs.readFileSync(inputPath));
  }
}

/** Hashes the names and contents of files and directories. Their location and modification times have no effect. */
export function hashInputs(inputPaths: string[]): string {
  const hash = createHash("sha256");
  inputPaths.forEach((inputPath) => hashPath(hash, inputPath));
  return hash.digest("hex");
}
