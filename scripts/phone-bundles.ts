import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "./project-paths";

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, "phone-bundles");
const PLATFORM_NAMES = ["ios", "android"];

/** The hermes-compiler package has no binary for Linux on Arm. */
export const CAN_COMPILE_BYTECODE = process.platform !== "linux" || process.arch === "x64";

interface PhoneBundle {
  platformName: string;
  /** Of Hermes bytecode, or of JavaScript when CAN_COMPILE_BYTECODE is false. Assets are separate files. */
  byteCount: number;
  /** The bundled modules, relative to the repository root. */
  sourcePaths: string[];
}

function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, "utf8"));
}

/** Exports the release bundles with `expo export`, which needs no native SDK. */
export function exportPhoneBundles(): PhoneBundle[] {
  const exportArguments = [
    ...PLATFORM_NAMES.flatMap((platformName) => ["--platform", platformName]),
    ...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
    "--output-dir",
    OUTPUT_DIRECTORY,
    "--source-maps",
  ];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
  });

  const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, "metadata.json"),
  );
  return PLATFORM_NAMES.map((platformName) => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platformName].bundle);
    const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
    const sourcePaths = sources.map((source) => source.replace(/^\//, ""));
    return { platformName, byteCount: fs.statSync(bundlePath).size, sourcePaths };
  });
}
