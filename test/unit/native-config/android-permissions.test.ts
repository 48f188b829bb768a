import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "@/scripts/project-paths";
import packageLock from "@/package-lock.json";
import { createProjectCopy, runExpoCommand } from "./project-copy";

const LIBRARY_MANIFEST_PATHS = Object.keys(packageLock.packages)
  .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, "android/src/main/AndroidManifest.xml"))
  .filter((manifestPath) => fs.existsSync(manifestPath));

let projectDirectory;

beforeAll(() => {
  projectDirectory = createProjectCopy();
  runExpoCommand(projectDirectory, ["prebuild", "--no-install", "--platform", "android"]);
});

/** Applies the manifests in the order of Gradle's merger. Those of Maven dependencies are not available here. */
function listMergedPermissions(buildType) {
  const appManifestPaths = ["main", buildType].map((sourceSet) =>
    path.join(projectDirectory, "android/app/src", sourceSet, "AndroidManifest.xml"),
  );
  const permissions = new Set();
  for (const manifestPath of [...LIBRARY_MANIFEST_PATHS, ...appManifestPaths]) {
    for (const [element] of fs.readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*>/g)) {
      const [, permission] = element.match(/android:name="(?:android\.permission\.)?([^"]+)"/);
      if (element.includes('tools:node="remove"')) {
        permissions.delete(permission);
      } else {
        permissions.add(permission);
      }
    }
  }
  return [...permissions].sort();
}

test("a release build has no INTERNET permission, and only those that the app uses", () => {
  expect(listMergedPermissions("release")).toEqual([
    "CAMERA",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("a debug build keeps the INTERNET permission, to reach Metro", () => {
  expect(listMergedPermissions("debug")).toContain("INTERNET");
});
