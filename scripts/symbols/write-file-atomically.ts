import fs from "node:fs";
import path from "node:path";

/** An interrupted write leaves no file at `filePath`, so a file that exists is complete. */
export function writeFileAtomically(filePath: string, bytes: Uint8Array): void {
  const partialPath = `${filePath}.partial`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(partialPath, bytes);
  fs.renameSync(partialPath, filePath);
}
