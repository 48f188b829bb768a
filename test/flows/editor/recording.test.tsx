import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  abandonBlockedWrite,
  delayMethod,
  failFileMoves,
  listCacheFileNames,
  readMedia,
  readSavedStory,
  recordFor,
  renderPictureEditor,
  openStoryEditor,
} from "@/test/support/editor";
import { advanceTime, getButton, pressButtons } from "@/test/support/render-app";
import { listStoredMediaUris } from "@/test/support/storage";
import { buildRecording } from "@/test/support/stories";

describe("acceptance check 11: microphone refused", () => {
  async function renderRefusal(firstItem) {
    const app = await renderPictureEditor(firstItem);
    app.platform.audioRecorder.promptResult = "denied";
    await pressButtons(app.user, "Record");
    return app;
  }

  test("disables Record, with an explanation and Open settings", async () => {
    await renderRefusal({});

    expect(getButton("Record")).toBeDisabled();
    expect(screen.getByText("The microphone is not allowed")).toBeOnTheScreen();
    expect(getButton("Open settings")).toBeOnTheScreen();
  });

  test("still saves a caption", async () => {
    const { user, platform } = await renderRefusal({});

    await user.type(screen.getByLabelText("Caption"), "We left.");
    await pressButtons(user, "Done", "Save");

    expect(readSavedStory(platform).items[0].caption).toBe("We left.");
  });

  test("still plays the earlier recording", async () => {
    const { user, platform } = await renderRefusal(buildRecording());

    await pressButtons(user, "Play");

    expect(platform.audioPlayer.isPlaying()).toBe(true);
  });

  test("enables Record on return from allowing it in the system settings", async () => {
    const { platform } = await renderRefusal({});

    platform.audioRecorder.permission = "granted";
    await act(async () => platform.appLifecycle.setActive(true));

    expect(getButton("Record")).toBeEnabled();
  });
});

test("shows a timer while recording", async () => {
  const { user } = await renderPictureEditor();

  await recordFor(user, 4000);

  expect(screen.getByText("0:04")).toBeOnTheScreen();
});

test("plays the recorded bytes after Save and a restart", async () => {
  const { user, platform, story, restartApp } = await renderPictureEditor();
  await recordFor(user, 2000);
  await pressButtons(user, "Stop", "Done", "Save");
  await restartApp();
  await openStoryEditor(user, story);

  await pressButtons(user, "Edit picture 1", "Play");

  const playedBytes = await platform.fileStore.readFile(platform.audioPlayer.playedUris[0]);
  expect(playedBytes).toEqual(platform.audioRecorder.recordings[0]);
});

test("stops playing on Next picture", async () => {
  const { user, platform } = await renderPictureEditor(buildRecording());

  await pressButtons(user, "Play", "Next picture");

  expect(platform.audioPlayer.playedUris).toHaveLength(1);
  expect(platform.audioPlayer.isPlaying()).toBe(false);
});

test("removes a deleted recording's file on Save", async () => {
  const recording = buildRecording();
  const { user, platform } = await renderPictureEditor(recording);

  await pressButtons(user, "Delete recording", "Delete", "Done", "Save");

  expect(readSavedStory(platform).items[0].audioUri).toBeNull();
  expect(await listStoredMediaUris(platform)).not.toContain(recording.audioUri);
});

test("stops at 60 seconds and keeps the recording", async () => {
  const { user, platform } = await renderPictureEditor();

  await recordFor(user, 65_000);

  expect(platform.audioRecorder.isRecording).toBe(false);
  expect(screen.getByText("1:00")).toBeOnTheScreen();
});

test("discards a recording under 0.5 seconds with a note, and keeps the earlier one", async () => {
  const { user } = await renderPictureEditor(buildRecording(7000));

  await pressButtons(user, "Record", "Stop");

  expect(screen.getByRole("alert")).toHaveTextContent(/too short/);
  expect(screen.getByText("0:07")).toBeOnTheScreen();
});

test.each([
  ["Done", ({ user }) => pressButtons(user, "Done")],
  ["Next picture", ({ user }) => pressButtons(user, "Next picture")],
  ["Back", ({ user }) => pressButtons(user, "Back")],
  ["the system's Back", () => act(() => router.back())],
  ["Replace", ({ user }) => pressButtons(user, "Replace", "Close")],
  ["leaving the app", ({ platform }) => act(() => platform.appLifecycle.setActive(false))],
  ["a phone call", ({ platform }) => Object.assign(platform.audioRecorder, { isRecording: false })],
])("ends and keeps a running recording on %s", async (_name, endRecording) => {
  const { user, platform } = await renderPictureEditor();
  await recordFor(user, 2000);

  await endRecording({ user, platform });
  await advanceTime(1000);

  expect(platform.audioRecorder.recordings).toHaveLength(1);
  act(() => router.dismissTo("/editor"));
  await pressButtons(user, "Save");
  const { audioUri } = readSavedStory(platform).items[0];
  expect(await readMedia(platform, audioUri)).toEqual(platform.audioRecorder.recordings[0]);
});

test("includes a recording that is still being stored when Save is pressed", async () => {
  const { user, platform } = await renderPictureEditor();
  delayMethod(platform.fileStore, "moveFile", 5000);
  await recordFor(user, 2000);

  await pressButtons(user, "Done", "Save");
  await advanceTime(5000);

  expect(readSavedStory(platform).items[0].audioUri).not.toBeNull();
});

describe("a double tap", () => {
  test("on Record starts one recording", async () => {
    await renderPictureEditor();

    fireEvent.press(getButton("Record"));
    fireEvent.press(getButton("Record"));
    await advanceTime(1000);

    expect(getButton("Stop")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("on Stop does not record again", async () => {
    const { user, platform } = await renderPictureEditor();
    await recordFor(user, 2000);

    await pressButtons(user, "Stop", "Record");

    expect(platform.audioRecorder.isRecording).toBe(false);
  });
});

describe("failures", () => {
  test("explains a recorder that does not start", async () => {
    const { user, platform } = await renderPictureEditor();
    platform.audioRecorder.shouldFailToStart = true;

    await pressButtons(user, "Record");

    expect(screen.getByRole("alert")).toHaveTextContent(/microphone may be in use/);
  });

  test("reports full storage, releases the microphone and keeps the earlier recording", async () => {
    const { user, platform } = await renderPictureEditor(buildRecording(7000));
    await recordFor(user, 2000);
    platform.storageFaults.isStorageFull = true;

    await pressButtons(user, "Stop");

    expect(screen.getByRole("alert")).toHaveTextContent(/storage may be full/);
    expect(platform.audioRecorder.isRecording).toBe(false);
    expect(screen.getByText("0:07")).toBeOnTheScreen();
  });
});

describe("a recording that does not fit into storage", () => {
  async function renderRunningRecording() {
    const app = await renderPictureEditor(buildRecording(7000));
    const restoreFileMoves = failFileMoves(app.platform);
    await recordFor(app.user, 2000);
    return { ...app, restoreFileMoves };
  }

  test("is kept until there is space for it", async () => {
    const { user, platform, restoreFileMoves } = await renderRunningRecording();
    await pressButtons(user, "Done", "Try again");
    restoreFileMoves();

    await pressButtons(user, "Try again", "Save");

    const { audioUri } = readSavedStory(platform).items[0];
    expect(await readMedia(platform, audioUri)).toEqual(platform.audioRecorder.recordings[0]);
  });

  test("leaves the earlier recording and no file when the user leaves it out", async () => {
    const { user, platform } = await renderRunningRecording();
    await pressButtons(user, "Stop");

    await abandonBlockedWrite(user);

    expect(screen.getByText("0:07")).toBeOnTheScreen();
    expect(await listCacheFileNames(platform)).toEqual([]);
  });

  test("is not left out by a double tap on Done", async () => {
    const { user } = await renderRunningRecording();

    await pressButtons(user, "Done", "Leave out");

    expect(screen.getByText("1 recording did not fit")).toBeOnTheScreen();
  });

  test("cancels the Save that waits for it", async () => {
    const { user, platform } = await renderRunningRecording();
    delayMethod(platform.fileStore, "moveFile", 5000);
    await pressButtons(user, "Done", "Save");
    await advanceTime(5000);

    await abandonBlockedWrite(user);

    expect(screen).toHavePathname("/editor");
  });
});
