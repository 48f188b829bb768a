import { fork } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import path from "node:path";
import { buildPrintFonts } from "./assets/print-fonts";
import { buildStoryPack } from "./assets/story-pack";
import { runScript } from "./run-script";

runScript(async () => {
  await buildStoryPack();
  buildPrintFonts();

  // sharp encodes on libuv's thread pool. Only a new process can raise its size from 4 to the core count.
  const symbolProcess = fork(path.join(__dirname, "symbols", "main.ts"), process.argv.slice(2), {
    env: { ...process.env, UV_THREADPOOL_SIZE: String(os.availableParallelism()) },
  });
  const [exitCode] = await once(symbolProcess, "exit");
  process.exitCode = exitCode ?? 1;
});
