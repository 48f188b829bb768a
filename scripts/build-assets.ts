import { buildPrintFonts } from "./assets/print-fonts";
import { buildStoryPack } from "./assets/story-pack";
import { runScript } from "./run-script";

runScript(async () => {
  await buildStoryPack();
  buildPrintFonts();
});
