import { execFile } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import retry from "async-retry";
import type { DownloadOptions } from "./download-options";

const IMAGE_DIRECTORY = "assets/sclera-symbols";
const RETRY_COUNT = 2;

/** Takes the images from a sparse checkout of one commit, which downloads none of the repository's other files. */
export async function downloadSclera(options: DownloadOptions): Promise<void> {
  const { paths, scleraRepositoryUrl, scleraCommit, retryDelayMs } = options;
  if (fs.existsSync(paths.scleraImageDirectory)) {
    return;
  }
  const checkoutDirectory = `${paths.scleraImageDirectory}.partial`;

  async function runGit(...gitArguments: string[]): Promise<void> {
    const result = promisify(execFile)("git", gitArguments, { cwd: checkoutDirectory });
    result.child.stderr?.pipe(process.stderr);
    await result;
  }

  console.log(`Sclera: downloading ${scleraRepositoryUrl}`);
  fs.mkdirSync(checkoutDirectory, { recursive: true });
  await runGit("init", "--quiet");
  await runGit("config", "remote.origin.url", scleraRepositoryUrl);
  await runGit("sparse-checkout", "set", "--no-cone", `/${IMAGE_DIRECTORY}/*`, `!/${IMAGE_DIRECTORY}/*/`);
  await retry(
    async () => {
      await runGit("fetch", "--progress", "--depth=1", "--filter=blob:none", "origin", scleraCommit);
      await runGit("checkout", "--progress", "--force", "--detach", scleraCommit);
    },
    { retries: RETRY_COUNT, minTimeout: retryDelayMs },
  ).catch((error: unknown) => {
    const message = `Cannot fetch commit ${scleraCommit} from ${scleraRepositoryUrl}; check the internet connection`;
    throw new Error(message, { cause: error });
  });

  fs.renameSync(path.join(checkoutDirectory, IMAGE_DIRECTORY), paths.scleraImageDirectory);
  fs.rmSync(checkoutDirectory, { recursive: true, force: true });
}
