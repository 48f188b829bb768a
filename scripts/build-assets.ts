import { buildStoryPack } from "./assets/story-pack";
import { runScript } from "./run-script";

runScript(buildStoryPack);
