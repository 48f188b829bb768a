import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const directories = [];

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "and-then-"));
  directories.push(directory);
  return directory;
}

/** Jest calls it after each test file. */
export function deleteTemporaryDirectories() {
  directories.splice(0).forEach((directory) => fs.rmSync(directory, { force: true, recursive: true }));
}
