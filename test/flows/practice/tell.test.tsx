import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { act, screen } from "@testing-library/react-native";
import { confirmAllAnswers } from "@/test/support/exercise-driver";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { advanceTime, getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";

const CAKE_URL = "/games/tell/cake";

async function openLevel(levelName, storyTitle) {
  const app = await renderApp({ url: "/games" });
  await pressButtons(app.user, "Tell the story");
  await app.user.press(screen.getByRole("radio", { name: levelName }));
  await pressButtons(app.user, storyTitle);
  return app;
}

async function startRecording(user) {
  await pressButtons(user, "Record");
  await advanceTime(1000);
}

async function recordAttempt(user) {
  await startRecording(user);
  await pressButtons(user, "Stop");
}

function listCachedRecordings({ fileStore }) {
  return fs
    .readdirSync(fileURLToPath(fileStore.cacheDirectoryUri), { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".m4a"));
}

test.each(["Repeat", "Word", "Picture"])("is played to its end on a built-in story at level %s", async (levelName) => {
  const { user } = await openLevel(levelName, "Making jam");

  await confirmAllAnswers(user, 3);

  expect(screen.getByText("Well done")).toBeOnTheScreen();
});

test("is played to its end on a story with recordings but no captions, with each recording as the model", async () => {
  const story = buildUncaptionedStory();
  const { user, platform } = await renderApp({ stories: [story], url: "/games/tell" });
  await pressButtons(user, story.title);

  await confirmAllAnswers(user, 3);

  expect(screen.getByText("Well done")).toBeOnTheScreen();
  expect(platform.audioPlayer.playedUris).toEqual(story.items.map((item) => expect.stringContaining(item.audioUri)));
});

describe("the cues", () => {
  test("level Repeat shows and speaks each sentence before the user does", async () => {
    const { user, platform } = await openLevel("Repeat", "Baking a cake");

    await pressButtonsSlowly(user, "I said it", "Next");

    expect(screen.getByText("Take out the yolk.")).toBeOnTheScreen();
    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Crack an egg.", "Take out the yolk."]);
  });

  test("level Word shows only the target word", async () => {
    await openLevel("Word", "Baking a cake");

    expect(getButton("egg")).toBeOnTheScreen();
    expect(screen.queryByText(/Crack/)).not.toBeOnTheScreen();
  });

  test("level Word speaks only the target word when it is tapped", async () => {
    const { user, platform } = await openLevel("Word", "Baking a cake");

    await pressButtons(user, "egg");

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["egg"]);
  });

  test("level Picture shows and speaks nothing of the caption", async () => {
    const { platform } = await openLevel("Picture", "Baking a cake");

    expect(screen.queryByText(/egg/)).not.toBeOnTheScreen();
    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual([]);
  });

  test("two hints lead to the spoken sentence", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, "Hint", "Hint");

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Crack an egg."]);
  });

  test("each sentence starter and question is spoken when tapped", async () => {
    const prompts = ["First", "Then", "Last", "Because", "Who?", "Doing what?", "Where?", "Why?"];
    const { user, platform } = await renderApp({ url: CAKE_URL });

    await pressButtons(user, ...prompts);

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(prompts);
  });
});

describe("an attempt", () => {
  test("can be heard beside the model", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });
    await recordAttempt(user);

    await pressButtonsSlowly(user, "I said it", "My voice", "Listen");

    const playedBytes = await platform.fileStore.readFile(platform.audioPlayer.playedUris[0]);
    expect(playedBytes).toEqual(platform.audioRecorder.recordings[0]);
    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Crack an egg.", "Crack an egg."]);
  });

  test("leaves the story and its recordings unchanged", async () => {
    const story = buildUncaptionedStory();
    const { user, platform } = await renderApp({ stories: [story], url: `/games/tell/${story.id}` });
    const mediaUris = await listStoredMediaUris(platform);

    await recordAttempt(user);

    expect(await listStoredMediaUris(platform)).toEqual(mediaUris);
    expect((await launchServices(platform)).storyRepository.getStory(story.id)).toEqual(story);
  });

  test("replaces the previous attempt", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });

    await recordAttempt(user);
    await recordAttempt(user);

    expect(listCachedRecordings(platform)).toHaveLength(1);
  });

  test.each([
    ["on leaving", ["Back"]],
    ["at the next picture", ["I said it", "Next"]],
  ])("is deleted %s", async (_description, buttonNames) => {
    const { user, platform } = await renderApp({ url: CAKE_URL });
    await recordAttempt(user);

    await pressButtonsSlowly(user, ...buttonNames);

    expect(listCachedRecordings(platform)).toEqual([]);
  });

  test("is stopped and deleted on leaving while it is still running", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });
    await startRecording(user);

    await pressButtons(user, "Back");

    expect(platform.audioRecorder.isRecording).toBe(false);
    expect(listCachedRecordings(platform)).toEqual([]);
  });

  test("is deleted at the next launch when the process ended during the exercise", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });
    await recordAttempt(user);

    await launchServices(platform);

    expect(listCachedRecordings(platform)).toEqual([]);
  });

  test("shows a timer while it is recorded", async () => {
    const { user } = await renderApp({ url: CAKE_URL });

    await startRecording(user);

    expect(screen.getByText("0:01")).toBeOnTheScreen();
  });

  test("is explained when the recorder fails", async () => {
    const { user, platform } = await renderApp({ url: CAKE_URL });
    platform.audioRecorder.shouldFailToStart = true;

    await pressButtons(user, "Record");

    expect(screen.getByText(/Nothing was recorded/)).toBeOnTheScreen();
  });
});

describe("with the microphone refused", () => {
  async function refuseMicrophone() {
    const app = await renderApp({ url: "/games/tell/strawberry-jam" });
    app.platform.audioRecorder.promptResult = "denied";
    await pressButtons(app.user, "Record");
    return app;
  }

  test("an explanation leads to the phone's settings", async () => {
    const { user, platform } = await refuseMicrophone();

    await pressButtonsSlowly(user, "Microphone is off", "Open settings");

    expect(platform.systemSettings.openCount).toBe(1);
  });

  test("the story can still be told", async () => {
    const { user } = await refuseMicrophone();

    await confirmAllAnswers(user, 3);

    expect(screen.getByText("Well done")).toBeOnTheScreen();
  });

  test("Record returns once the permission is granted", async () => {
    const { platform } = await refuseMicrophone();

    platform.audioRecorder.permission = "granted";
    await act(async () => platform.appLifecycle.setActive(true));

    expect(getButton("Record")).toBeEnabled();
  });
});
