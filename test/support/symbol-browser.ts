import { screen } from "@testing-library/react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";
import { advanceTime, pressButtons, renderApp } from "./render-app";

/** Launches the app and opens the symbol browser from a new story. */
export async function openSymbolBrowser(options = {}) {
  const app = await renderApp(options);
  await pressButtons(app.user, "New story", "Symbols");
  return app;
}

export async function typeQuery(user, query) {
  await user.type(await screen.findByLabelText("Search"), query);
  await advanceTime();
}

export async function selectTab(user, name) {
  await user.press(screen.getByRole("tab", { name }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** Turns `platform` into a build without the set. It takes effect at the next launch. */
export function deleteSymbolSet({ bundledAssets }, setId) {
  const assetNames = bundledAssets.listAssetNames().filter((assetName) => assetName.startsWith(`symbols_${setId}_`));
  assetNames.forEach((assetName) => bundledAssets.assets.delete(assetName));
}
