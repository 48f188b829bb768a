import { screen } from "expo-router/testing-library";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { launchServices, storeStory } from "@/test/support/storage";
import { buildStory } from "@/test/support/stories";
import { pressSystemBack } from "@/test/support/system-back";
import { readStoredSettings } from "./settings-actions";

const CODE = "2580";
const CODE_PROMPT = "Enter the code";

function renderLockedApp(options = {}) {
  return renderApp({ stories: [buildStory({ title: "Lunch" })], settings: { supporterCode: CODE }, ...options });
}

async function renderLockedAppWithDraft(savedStory = undefined) {
  const platform = createFakePlatform();
  const services = await launchServices(platform);
  services.storyEditor.openDraft(savedStory && (await storeStory(platform, services, savedStory)));
  await services.storyEditor.updateDraft((draft) => ({ ...draft, title: "Unfinished" }));
  return renderLockedApp({ platform, stories: [] });
}

async function readStoredCode(platform) {
  return (await readStoredSettings(platform)).supporterCode;
}

describe("setting the code", () => {
  test("turns the lock on when the same code is entered twice", async () => {
    const { user, platform } = await renderApp({ url: "/settings" });

    await pressButtons(user, "Supporter lock", "Set a code", ...CODE, ...CODE);

    expect(screen.getByText("The lock is on")).toBeOnTheScreen();
    expect(await readStoredCode(platform)).toBe(CODE);
  });

  test("starts again when the second entry differs", async () => {
    const { user, platform } = await renderApp({ url: "/settings/code" });

    await pressButtons(user, ...CODE, ..."2581");

    expect(screen.getByText("The codes differ. Start again.")).toBeOnTheScreen();
    expect(await readStoredCode(platform)).toBeNull();
  });

  test("refuses a code that repeated taps on one key would enter", async () => {
    const { user } = await renderApp({ url: "/settings/code" });

    await pressButtons(user, ..."1111");

    expect(screen.getByText("Use 2 or more different digits.")).toBeOnTheScreen();
  });

  test("changes the code, and keeps its leading zeros", async () => {
    const { user, platform } = await renderLockedApp({ url: "/settings/lock" });

    await pressButtons(user, "Change the code", ..."0042", ..."0042");

    expect(await readStoredCode(platform)).toBe("0042");
  });

  test("keeps the old code when a change is abandoned", async () => {
    const { user, platform } = await renderLockedApp({ url: "/settings/lock" });

    await pressButtons(user, "Change the code", ..."0042", "Back");

    expect(await readStoredCode(platform)).toBe(CODE);
  });

  test("turns the lock off after a confirmation", async () => {
    const { user, platform } = await renderLockedApp({ url: "/settings/lock" });

    await pressButtons(user, "Turn off the lock", "Turn off");

    expect(await readStoredCode(platform)).toBeNull();
  });
});

describe("while the lock is on", () => {
  test.each([
    ["/settings", ["Settings"]],
    ["/editor", ["More: Lunch", "Edit"]],
  ])("opens %s with the code and no further question", async (expectedPathname, buttonNames) => {
    const { user } = await renderLockedApp();

    await pressButtons(user, ...buttonNames, ...CODE);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("refuses a wrong code", async () => {
    const { user } = await renderLockedApp();

    await pressButtons(user, "Settings", ..."2581");

    expect(screen.getByText("Wrong code. Try again.")).toBeOnTheScreen();
    expect(screen).toHavePathname("/");
  });

  test("lets the user erase a wrong digit", async () => {
    const { user } = await renderLockedApp();

    await pressButtons(user, "Settings", ..."259", "Erase", ..."80");

    expect(screen).toHavePathname("/settings");
  });

  test("asks for the code again at the next visit", async () => {
    const { user } = await renderLockedApp();

    await pressButtonsSlowly(user, "Settings", ...CODE, "Back", "Settings");

    expect(screen.getByText(CODE_PROMPT)).toBeOnTheScreen();
  });

  test("deletes a story after both the code and the confirmation", async () => {
    const { user } = await renderLockedApp();

    await pressButtons(user, "More: Lunch", "Delete", ...CODE);
    expect(screen.getByText("Delete this story?")).toBeOnTheScreen();
    await pressButtons(user, "Delete");

    expect(screen.queryByText("Lunch")).not.toBeOnTheScreen();
  });

  test("keeps the story when the user goes back from the code", async () => {
    const { user } = await renderLockedApp();

    await pressButtons(user, "More: Lunch", "Delete", "Back");

    expect(getButton("Lunch")).toBeOnTheScreen();
  });

  test("closes the code dialog, and opens nothing, on the system's Back", async () => {
    const { user } = await renderLockedApp();
    await pressButtons(user, "Settings");

    await pressSystemBack(getButton("1"));

    expect(screen.queryByText(CODE_PROMPT)).not.toBeOnTheScreen();
    expect(screen).toHavePathname("/");
  });

  test("asks for the code to duplicate a story", async () => {
    const { user } = await renderLockedApp();

    await pressButtons(user, "More: Lunch", "Duplicate");

    expect(await screen.findByText(CODE_PROMPT)).toBeOnTheScreen();
  });

  test.each(["Continue", "Discard"])("asks for the code to %s unsaved changes to a saved story", async (buttonName) => {
    const { user } = await renderLockedAppWithDraft(buildStory());

    await pressButtons(user, buttonName);

    expect(screen.getByText(CODE_PROMPT)).toBeOnTheScreen();
  });

  test("continues the draft of a new story without the code", async () => {
    const { user } = await renderLockedAppWithDraft();

    await pressButtons(user, "Continue");

    expect(screen).toHavePathname("/editor");
  });

  test.each([
    ["Baking a cake", "/story/cake"],
    ["Games", "/games"],
    ["New story", "/editor"],
  ])("opens %s without the code", async (buttonName, expectedPathname) => {
    const { user } = await renderLockedApp();

    await pressButtons(user, buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe("a forgotten code", () => {
  function listShownDigits() {
    return screen.getByText(/^\d( \d){7}$/).props.children.split(" ");
  }

  test("is cleared by the shown digits in reverse, with the stories and the settings kept", async () => {
    const { user, platform } = await renderLockedApp({ settings: { supporterCode: CODE, fontSize: "L" } });
    await pressButtons(user, "Settings", "Forgot code");

    await pressButtons(user, ...listShownDigits().reverse());

    expect(screen.getByRole("alert")).toHaveTextContent(/The supporter lock is off/);
    expect(await readStoredSettings(platform)).toMatchObject({ supporterCode: null, fontSize: "L" });
    await pressButtons(user, "Back");
    expect(getButton("Lunch")).toBeOnTheScreen();
  });

  test("leaves no message that the lock is off once a new code is set", async () => {
    const { user } = await renderLockedApp();
    await pressButtons(user, "Settings", "Forgot code");
    await pressButtons(user, ...listShownDigits().reverse());

    await pressButtons(user, "Supporter lock", "Set a code", ...CODE, ...CODE);

    expect(screen.queryByText(/lock is off/)).not.toBeOnTheScreen();
  });

  test("can still be entered after the system's Back", async () => {
    const { user } = await renderLockedApp();
    await pressButtons(user, "Settings", "Forgot code");

    await pressSystemBack(getButton("1"));
    await pressButtons(user, ...CODE);

    expect(screen).toHavePathname("/settings");
  });

  test("is not cleared by copying the shown digits", async () => {
    const { user, platform } = await renderLockedApp();
    await pressButtons(user, "Settings", "Forgot code");

    await pressButtons(user, ...listShownDigits());

    expect(screen.getByText("Start with the last digit.")).toBeOnTheScreen();
    expect(await readStoredCode(platform)).toBe(CODE);
  });
});
