import { screen } from "@testing-library/react-native";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { advanceTime, getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { deleteSymbolSet, openSymbolBrowser, typeQuery, selectTab } from "@/test/support/symbol-browser";

function listTabNames() {
  return screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);
}

function listLoadedIndexes(readAssetText) {
  return readAssetText.mock.calls
    .map(([assetName]) => assetName)
    .filter((assetName) => assetName.startsWith("symbols"));
}

describe("tabs", () => {
  test("are the sets in the build", async () => {
    const platform = createFakePlatform();
    deleteSymbolSet(platform, "mulberry");

    await openSymbolBrowser({ platform });

    expect(listTabNames()).toEqual(["ARASAAC", "Sclera"]);
  });

  test("show the attribution of the selected set", async () => {
    const { user } = await openSymbolBrowser();

    await selectTab(user, "Mulberry");

    expect(screen.getByText(/Steve Lee/)).toBeOnTheScreen();
  });

  test("keep the selected set for the next picture", async () => {
    const { user } = await openSymbolBrowser();
    await selectTab(user, "Sclera");

    await pressButtons(user, "Back", "Symbols");

    expect(screen.getByRole("tab", { name: "Sclera" })).toBeSelected();
  });
});

describe("topics", () => {
  test("lead to a symbol without typing", async () => {
    const { user } = await openSymbolBrowser();

    await pressButtons(user, "Drinks");

    expect(getButton("tea")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "dog" })).toBeNull();
  });

  test("add no symbol on a double tap", async () => {
    const { user } = await openSymbolBrowser();

    await pressButtons(user, "Drinks", "tea");

    expect(screen.getByRole("heading", { name: "Drinks" })).toBeOnTheScreen();
  });

  test("return on Back from a topic", async () => {
    const { user } = await openSymbolBrowser();

    await pressButtonsSlowly(user, "Drinks", "Back");

    expect(getButton("Animals")).toBeOnTheScreen();
  });

  test("return when the search is cleared", async () => {
    const { user } = await openSymbolBrowser();
    await typeQuery(user, "tea");

    await pressButtons(user, "Clear search");

    expect(getButton("Animals")).toBeOnTheScreen();
  });
});

describe("search", () => {
  test("names each result by its keyword, despite a typo", async () => {
    const { user } = await openSymbolBrowser();

    await typeQuery(user, "cofee");

    expect(getButton("coffee")).toBeOnTheScreen();
    expect(getButton("coffee cup")).toBeOnTheScreen();
  });

  test("says that a set has no match, and offers only the sets that have one", async () => {
    const { user } = await openSymbolBrowser();

    await typeQuery(user, "marmite");

    expect(screen.getByText("No match in ARASAAC")).toBeOnTheScreen();
    expect(getButton(/ has /)).toHaveAccessibleName("Mulberry has 1 match");
  });

  test("opens the offered set with the same search", async () => {
    const { user } = await openSymbolBrowser();
    await typeQuery(user, "marmite");

    await pressButtons(user, "Mulberry has 1 match");

    expect(getButton("marmite")).toBeOnTheScreen();
  });
});

describe("indexes", () => {
  test("are not loaded at start-up", async () => {
    const platform = createFakePlatform();
    const readAssetText = jest.spyOn(platform.bundledAssets, "readAssetText");

    await renderApp({ platform });
    await advanceTime(5000);

    expect(listLoadedIndexes(readAssetText)).toEqual([]);
  });

  test("are loaded once, and only for the set in use", async () => {
    const platform = createFakePlatform();
    const readAssetText = jest.spyOn(platform.bundledAssets, "readAssetText");
    const { user } = await openSymbolBrowser({ platform });

    await pressButtons(user, "Back", "Symbols");
    await typeQuery(user, "tea");

    expect(listLoadedIndexes(readAssetText)).toEqual(["symbols_arasaac_index.index"]);
  });

  test("load on Try again after a failure", async () => {
    const { platform, user } = await renderApp();
    jest.spyOn(platform.bundledAssets, "readAssetText").mockRejectedValueOnce(new Error("No space left on device"));

    await pressButtons(user, "New story", "Symbols", "Try again");

    expect(getButton("Drinks")).toBeOnTheScreen();
  });
});
