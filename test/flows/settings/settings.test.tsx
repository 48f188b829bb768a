import { screen } from "@testing-library/react-native";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { chooseOptions, getOption, readStoredSettings, toggleSwitch } from "./settings-actions";

const CONTRAST_WARNING = "The text is hard to read";

function renderSettings(settings = null) {
  return renderApp({ url: "/settings", settings });
}

describe("acceptance check 9: settings", () => {
  const FIRST_CAPTION = "Wash the strawberries.";
  const EXPECTED_STYLE = { fontSize: 42, color: "#FFFFFF" };

  async function chooseLargeLightTextOnDark(user) {
    await pressButtons(user, "Settings", "Open settings");
    await chooseOptions(user, "Text size XL", "Black background", "White text");
  }

  test("shows the viewer's caption in the new size and colour at once", async () => {
    const { user } = await renderApp();

    await chooseLargeLightTextOnDark(user);
    await pressButtons(user, "Back", "Making jam");

    expect(screen.getByText(FIRST_CAPTION)).toHaveStyle(EXPECTED_STYLE);
  });

  test("keeps the size and the colours after a restart", async () => {
    const { user, restartApp } = await renderApp();
    await chooseLargeLightTextOnDark(user);

    await restartApp();

    await pressButtons(user, "Making jam");
    expect(screen.getByText(FIRST_CAPTION)).toHaveStyle(EXPECTED_STYLE);
    await pressButtons(user, "Back", "Settings", "Open settings");
    expect(getOption("Black background")).toBeChecked();
  });
});

describe("preview", () => {
  test("shows the chosen text size and colour", async () => {
    const { user } = await renderSettings();

    await chooseOptions(user, "Text size S", "Plum text");

    expect(screen.getByText("Bake the cake.")).toHaveStyle({ fontSize: 22, color: "#4A1D4F" });
  });

  test("shows the chosen frame colour", async () => {
    const { user } = await renderSettings();

    await chooseOptions(user, "Orange frame");

    expect(screen.getByTestId("picture-frame")).toHaveStyle({ backgroundColor: "#E8710A" });
  });
});

describe("contrast warning", () => {
  test("appears when the text and the background are below 4.5:1", async () => {
    const { user } = await renderSettings();
    expect(screen.queryByText(CONTRAST_WARNING)).not.toBeOnTheScreen();

    await chooseOptions(user, "Yellow text");

    expect(screen.getByText(CONTRAST_WARNING)).toBeOnTheScreen();
  });

  test("fixes the text colour in one tap", async () => {
    const { user } = await renderSettings({ backgroundColor: "#0F1E3D" });

    await pressButtons(user, "Use white text");

    expect(getOption("White text")).toBeChecked();
    expect(screen.queryByText(CONTRAST_WARNING)).not.toBeOnTheScreen();
  });
});

describe("auto-paging", () => {
  test("stores the switch and the interval", async () => {
    const { user, platform } = await renderSettings();

    await toggleSwitch(user, "Auto-paging");
    await pressButtons(user, "Longer", "Longer", "Shorter");

    expect(screen.getByText("6 seconds")).toBeOnTheScreen();
    expect(await readStoredSettings(platform)).toMatchObject({ autoPage: true, autoPageSeconds: 6 });
  });

  test.each([
    ["Shorter", 3],
    ["Longer", 20],
  ])("disables %s at %d seconds", async (buttonName, autoPageSeconds) => {
    await renderSettings({ autoPage: true, autoPageSeconds });

    expect(getButton(buttonName)).toBeDisabled();
  });
});

test("stores the switch for captions in games", async () => {
  const { user, platform } = await renderSettings();

  await toggleSwitch(user, "Show captions in games");

  expect(await readStoredSettings(platform)).toMatchObject({ showCaptionsInGames: true });
});

describe("Reset to defaults", () => {
  const CHANGED_SETTINGS = { fontSize: "XL", frameColor: "#E8710A", autoPage: true, speechRate: "slow" };

  test("restores every default after the confirmation", async () => {
    const { user, platform } = await renderSettings(CHANGED_SETTINGS);

    await pressButtons(user, "Reset to defaults", "Reset");

    expect(await readStoredSettings(platform)).toEqual(DEFAULT_SETTINGS);
  });

  test("changes nothing when the user answers Keep settings", async () => {
    const { user, platform } = await renderSettings(CHANGED_SETTINGS);

    await pressButtons(user, "Reset to defaults", "Keep settings");

    expect(await readStoredSettings(platform)).toMatchObject(CHANGED_SETTINGS);
  });

  test("keeps the supporter lock", async () => {
    const { user, platform } = await renderSettings({ ...CHANGED_SETTINGS, supporterCode: "2580" });

    await pressButtons(user, "Reset to defaults", "Reset");

    expect(await readStoredSettings(platform)).toEqual({ ...DEFAULT_SETTINGS, supporterCode: "2580" });
  });
});

describe("full storage", () => {
  test("applies the change and says that it was not saved", async () => {
    const { user, platform } = await renderSettings();
    platform.storageFaults.isStorageFull = true;

    await chooseOptions(user, "Text size XL");

    expect(getOption("Text size XL")).toBeChecked();
    expect(screen.getByRole("alert")).toHaveTextContent(/was not saved.*storage may be full/);
  });

  test("saves the change and removes the message at the next try with free space", async () => {
    const { user, platform } = await renderSettings();
    platform.storageFaults.isStorageFull = true;
    await chooseOptions(user, "Text size XL");

    platform.storageFaults.isStorageFull = false;
    await chooseOptions(user, "Text size XL");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
    expect(await readStoredSettings(platform)).toMatchObject({ fontSize: "XL" });
  });
});

test("credits the pictures and the font, and explains privacy, on the About page", async () => {
  const { user } = await renderSettings();

  await pressButtons(user, "About");

  for (const text of [/HowToCook/, /ARASAAC/, /Mulberry/, /Sclera/, /OpenMoji/, /Atkinson/, /phone's own backup/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
