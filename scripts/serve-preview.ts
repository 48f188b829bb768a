import { PREVIEW_URL, startPreviewServer } from "./preview-server";
import { runScript } from "./run-script";

runScript(async () => {
  await startPreviewServer();
  console.log(`Serving dev/dist at ${PREVIEW_URL}`);
});
