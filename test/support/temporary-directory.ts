import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const directories = [];

afterAll(() => directories.forEach((directory) => fs.rmSync(directory, { force: true, recursive: true })));

/** Returns the path of an empty directory that is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "and-then-"));
  directories.push(directory);
  return directory;
}
