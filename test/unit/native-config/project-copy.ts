import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "@/scripts/project-paths";
import { createTemporaryDirectory } from "@/test/support/temporary-directory";

const CONFIG_PATHS = ["app.config.ts", "package.json", "plugins", "assets/images"];

/** Copies the inputs of the native projects, so that ios/ and android/ from a local build have no effect. */
export function createProjectCopy() {
  const projectDirectory = createTemporaryDirectory();
  for (const configPath of CONFIG_PATHS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, configPath), path.join(projectDirectory, configPath), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(projectDirectory, "node_modules"), "junction");
  return projectDirectory;
}

export function runExpoCommand(projectDirectory, commandArguments) {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}
