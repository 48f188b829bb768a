import { screen } from "@testing-library/react-native";
import { createBackupFile, readJsonEntry } from "@/test/support/archives";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";

const story = buildStory({ title: "Lunch", updatedAt: "2020-01-01T00:00:00.000Z" });

/** Holds the next file read until the returned function is called. */
function suspendNextRead({ fileStore }) {
  const { readFile } = fileStore;
  let resumeRead;
  const resumption = new Promise((resolve) => (resumeRead = resolve));
  jest.spyOn(fileStore, "readFile").mockImplementationOnce((uri) => resumption.then(() => readFile(uri)));
  return async () => {
    resumeRead();
    await advanceTime();
  };
}

function readStoredSettings({ keyValueStore }) {
  return JSON.parse(keyValueStore.values.get("settings"));
}

describe("Send", () => {
  async function openSendScreen(user) {
    await pressButtons(user, "More: Lunch", "Send");
    await screen.findByText("Send story");
    await advanceTime();
  }

  test("shares one .obz file that is named after the story", async () => {
    const { user, platform } = await renderApp({ stories: [story] });
    await openSendScreen(user);

    await pressButtons(user, "Send");

    expect(platform.fileExchange.sharedFiles).toMatchObject([{ uri: expect.stringMatching(/\/Lunch\.obz$/) }]);
  });

  test("reports a missing picture and can still send", async () => {
    const { user, platform } = await renderApp({ stories: [story] });
    await platform.fileStore.deleteFile(platform.fileStore.documentDirectoryUri + story.items[1].imageUri);

    await openSendScreen(user);

    expect(screen.getByText("1 picture is missing.")).toBeOnTheScreen();
    expect(getButton("Send")).toBeEnabled();
  });

  test("reports full storage, and Try again works once there is space", async () => {
    const { user, platform } = await renderApp({ stories: [story] });
    platform.storageFaults.isStorageFull = true;
    await openSendScreen(user);
    await screen.findByText(/storage may be full/);
    platform.storageFaults.isStorageFull = false;

    await pressButtons(user, "Try again", "Send");

    expect(platform.fileExchange.sharedFiles).toHaveLength(1);
  });
});

async function renderBackupScreen(appOptions = {}) {
  const app = await renderApp(appOptions);
  await pressButtons(app.user, "Settings", "Open settings", "Backup");
  return app;
}

describe("Back up", () => {
  test("shares one archive with every user story", async () => {
    const { user, platform } = await renderBackupScreen({ stories: [story, buildStory()] });

    await pressButtons(user, "Back up");

    const [{ uri }] = platform.fileExchange.sharedFiles;
    expect(Object.keys(readJsonEntry(uri, "manifest.json").paths.boards)).toHaveLength(2);
  });

  test("is disabled, with the reason, until there is a user story", async () => {
    await renderBackupScreen();

    expect(getButton("Back up")).toBeDisabled();
    expect(screen.getByText("Nothing to back up yet")).toBeOnTheScreen();
  });

  test("shows when the last backup was made, also after a restart", async () => {
    const { user, restartApp } = await renderBackupScreen({ stories: [story] });
    jest.setSystemTime(new Date(2031, 2, 4, 9, 30));
    await pressButtons(user, "Back up");

    await restartApp();
    await pressButtons(user, "Settings", "Open settings", "Backup");

    expect(screen.getByText("4 March 2031 at 09:30")).toBeOnTheScreen();
  });

  test("counts the stories that the last backup does not hold", async () => {
    const { user } = await renderBackupScreen({ stories: [story] });
    await pressButtons(user, "Back up", "Back", "Back", "More: Lunch", "Duplicate");
    await screen.findByText("Lunch (copy)");

    await pressButtons(user, "Settings", "Open settings", "Backup");

    expect(screen.getByText(/1 story is new or changed since/)).toBeOnTheScreen();
  });

  test("offers the same file again after the share sheet has closed", async () => {
    const { user, platform } = await renderBackupScreen({ stories: [story] });

    await pressButtons(user, "Back up", "Save the file");

    const [firstFile] = platform.fileExchange.sharedFiles;
    expect(platform.fileExchange.sharedFiles).toEqual([firstFile, firstFile]);
  });

  test("shows progress and keeps the screen on while it runs", async () => {
    const { user, platform } = await renderBackupScreen({ stories: [story] });
    suspendNextRead(platform);

    await pressButtons(user, "Back up");

    expect(screen.getByRole("progressbar", { name: "Packing" })).toHaveAccessibilityValue({ now: 0, max: 3 });
    expect(platform.wakeLock.lockCount).toBe(1);
  });

  test("Cancel shares nothing and does not count as a backup", async () => {
    const { user, platform } = await renderBackupScreen({ stories: [story] });
    const resumeRead = suspendNextRead(platform);

    await pressButtons(user, "Back up", "Cancel");
    await resumeRead();

    expect(await screen.findByRole("button", { name: "Back up" })).toBeEnabled();
    expect(platform.fileExchange.sharedFiles).toEqual([]);
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });

  test("reports full storage", async () => {
    const { user, platform } = await renderBackupScreen({ stories: [story] });
    platform.storageFaults.fillStorageAfter(3);

    await pressButtons(user, "Back up");

    expect(screen.getByText(/^The backup was not made.*storage may be full/)).toBeOnTheScreen();
  });
});

describe("Restore", () => {
  async function renderRestorePreview(settings = {}) {
    const app = await renderApp({ settings });
    app.platform.fileExchange.pickedFileUri = await createBackupFile([story], { autoPage: true });
    await pressButtons(app.user, "New story", "Open a file");
    await screen.findByText("1 story to add");
    return app;
  }

  test("from Settings adds the stories and applies the settings", async () => {
    const { user, platform } = await renderBackupScreen();
    platform.fileExchange.pickedFileUri = await createBackupFile([story], { autoPage: true });

    await pressButtons(user, "Restore a backup", "Restore");

    expect(getButton("Lunch")).toBeOnTheScreen();
    expect(readStoredSettings(platform).autoPage).toBe(true);
  });

  test("keeps this phone's settings when the switch is off", async () => {
    const { user, platform } = await renderRestorePreview();

    await user.press(screen.getByRole("switch", { name: "Restore settings too" }));
    await pressButtons(user, "Restore");

    expect(getButton("Lunch")).toBeOnTheScreen();
    expect(readStoredSettings(platform).autoPage).toBe(false);
  });

  test("does not apply the settings without the supporter code", async () => {
    const { user, platform } = await renderRestorePreview({ supporterCode: "5678" });

    await pressButtons(user, "Restore");

    expect(readStoredSettings(platform).autoPage).toBe(false);
  });

  test("applies the settings after the supporter code, and keeps the lock on", async () => {
    const { user, platform } = await renderRestorePreview({ supporterCode: "5678" });

    await pressButtons(user, "Restore", ..."5678");
    await screen.findByText("The backup was restored.");

    expect(readStoredSettings(platform)).toMatchObject({ autoPage: true, supporterCode: "5678" });
  });
});
