import { execSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { extract } from "tar";
import { CACHE_DIRECTORY } from "@/scripts/project-paths";

const PACKAGE_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, "story-photos");

/** Extracts `filePaths` from the npm package `packageSpec` into the cache, and returns their base directory. */
export async function extractPackageFiles(
  packageSpec: string,
  integrity: string,
  filePaths: string[],
): Promise<string> {
  const outputDirectory = path.join(PACKAGE_CACHE_DIRECTORY, packageSpec);
  fs.mkdirSync(outputDirectory, { recursive: true });
  const tarballPath = path.join(outputDirectory, `${packageSpec.replace("@", "-")}.tgz`);
  if (!fs.existsSync(tarballPath)) {
    console.log(`Story photographs: downloading ${packageSpec} from the npm registry`);
    execSync(`npm pack ${packageSpec} --prefer-offline --loglevel error`, { cwd: outputDirectory });
  }

  const actualIntegrity = `sha512-${createHash("sha512").update(fs.readFileSync(tarballPath)).digest("base64")}`;
  if (actualIntegrity !== integrity) {
    fs.rmSync(tarballPath);
    throw new Error(`${packageSpec} has integrity ${actualIntegrity}; expected ${integrity}`);
  }

  const entryPaths = filePaths.map((filePath) => `package/${filePath}`);
  await extract({ file: tarballPath, cwd: outputDirectory, strip: 1 }, entryPaths);
  return outputDirectory;
}
