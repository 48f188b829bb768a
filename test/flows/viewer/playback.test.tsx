import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildRecording, buildStory } from "@/test/support/stories";
import { finishSound, renderViewer, swipePage } from "@/test/support/viewer";

const SPEECH_ADVICE = /Check the volume, and the text-to-speech voice/;

async function renderRecordedPicture(settings = null) {
  const app = await renderViewer({ settings, items: [{}, { caption: "We ate.", ...buildRecording() }, {}] });
  await swipePage(-200);
  return { ...app, recordingUri: app.platform.fileStore.documentDirectoryUri + app.story.items[1].audioUri };
}

/** Samples the pulse for two seconds, and returns how often it became visible. */
async function countFramePulses() {
  let pulseCount = 0;
  let wasVisible = false;
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 100) {
    await advanceTime(100);
    const isVisible = getAnimatedStyle(screen.getByTestId("frame-pulse")).opacity > 0.3;
    pulseCount += Number(isVisible && !wasVisible);
    wasVisible = isVisible;
  }
  return pulseCount;
}

describe("acceptance check 2: viewer with a recording", () => {
  test("plays the recording when its picture is tapped", async () => {
    const { user, platform, recordingUri } = await renderRecordedPicture();

    await pressButtons(user, "Picture 2");

    expect(platform.audioPlayer.playedUris).toEqual([recordingUri]);
    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual([]);
  });

  test("restarts the recording when the picture is tapped during playback", async () => {
    const { user, platform, recordingUri } = await renderRecordedPicture();

    await pressButtons(user, "Picture 2", "Picture 2");

    expect(platform.audioPlayer.playedUris).toEqual([recordingUri, recordingUri]);
    expect(platform.audioPlayer.isPlaying()).toBe(true);
  });
});

describe("acceptance check 3: viewer without a recording", () => {
  test.each(["Picture 1", "Listen"])("speaks the caption when %s is tapped", async (name) => {
    const { user, platform } = await renderViewer();

    await pressButtons(user, name);

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Step 1"]);
  });
});

test("shows Playing until the sound ends", async () => {
  const { user, platform } = await renderRecordedPicture();

  await pressButtons(user, "Listen");
  expect(screen.getByText("Playing")).toBeOnTheScreen();

  await finishSound(platform.audioPlayer);
  expect(screen.queryByText("Playing")).not.toBeOnTheScreen();
});

test.each(["Next", "Previous", "Back"])("stops the recording when %s is pressed", async (name) => {
  const { user, platform } = await renderRecordedPicture();

  await pressButtons(user, "Listen", name);

  expect(platform.audioPlayer.isPlaying()).toBe(false);
});

test("stops the recording when another picture starts playing", async () => {
  const { user, platform } = await renderViewer({ items: [buildRecording(), { caption: "We ate." }] });

  await pressButtons(user, "Show all", "Picture 1", "Picture 2: We ate.");

  expect(platform.audioPlayer.isPlaying()).toBe(false);
  expect(platform.speechSynthesizer.isPlaying()).toBe(true);
});

test("speaks the caption when the recording's file is missing", async () => {
  const { user, platform, recordingUri } = await renderRecordedPicture();
  await platform.fileStore.deleteFile(recordingUri);

  await pressButtons(user, "Picture 2");

  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["We ate."]);
});

describe("a picture with no recording and no caption", () => {
  test("plays nothing and says No sound", async () => {
    const { user, platform } = await renderViewer({ items: [{}, {}] });

    await pressButtons(user, "Picture 1");

    expect([...platform.audioPlayer.playedUris, ...platform.speechSynthesizer.utterances]).toEqual([]);
    expect(screen.getByText("No sound")).toBeOnTheScreen();
  });

  test("pulses the frame once for each tap", async () => {
    const { user } = await renderViewer({ items: [{}, {}] });

    await pressButtons(user, "Picture 1");
    expect(await countFramePulses()).toBe(1);

    await pressButtons(user, "Picture 1");
    expect(await countFramePulses()).toBe(1);
  });

  test("does not pulse again on return from Show all", async () => {
    const { user } = await renderViewer({ items: [{}, {}] });

    await pressButtons(user, "Picture 1", "Show all");
    await advanceTime(1000);
    await pressButtons(user, "Show one");

    expect(await countFramePulses()).toBe(0);
  });
});

describe("field report: speech stays silent", () => {
  test("pulses the frame once when speech fails", async () => {
    const { user, platform } = await renderViewer();
    platform.speechSynthesizer.behavior = "fail";

    await pressButtons(user, "Picture 1");

    expect(await countFramePulses()).toBe(1);
  });

  test.each(["fail", "hang"])("says what to check when the speech engine's behaviour is %s", async (behavior) => {
    const { user, platform } = await renderViewer();
    platform.speechSynthesizer.behavior = behavior;

    await pressButtons(user, "Picture 1");
    await advanceTime(10_000);

    expect(screen.getByRole("alert")).toHaveTextContent(SPEECH_ADVICE);
  });

  test("removes the advice once speech works", async () => {
    const { user, platform } = await renderViewer();
    platform.speechSynthesizer.behavior = "fail";
    await pressButtons(user, "Listen");
    platform.speechSynthesizer.behavior = "start";

    await pressButtons(user, "Listen");
    await finishSound(platform.speechSynthesizer);

    expect(screen.queryByText(/No sound/)).not.toBeOnTheScreen();
  });
});

describe("field report: repeated presses cut off a sound", () => {
  test.each(["Picture 2", "Listen"])("plays once for three taps on %s in 400 ms with the filter on", async (name) => {
    const { user, platform } = await renderRecordedPicture({ repeatedTapFilter: "short" });

    // A simulated press lasts 130 ms.
    await pressButtons(user, name, name, name);

    expect(platform.audioPlayer.playedUris).toHaveLength(1);
    expect(platform.audioPlayer.isPlaying()).toBe(true);
  });
});

describe("speaking on page turn", () => {
  const sevenPageTurns = Array(7).fill("Next");

  test.each([
    { tapCount: 9, speakOnPageTurn: true, viewerTaps: sevenPageTurns },
    {
      tapCount: 17,
      speakOnPageTurn: false,
      viewerTaps: ["Listen", ...sevenPageTurns.flatMap((name) => [name, "Listen"])],
    },
  ])(
    "tells eight pictures in $tapCount taps when the setting is $speakOnPageTurn",
    async ({ tapCount, speakOnPageTurn, viewerTaps }) => {
      const story = buildStory({ itemCount: 8 });
      const { user, platform } = await renderApp({ stories: [story], settings: { speakOnPageTurn } });
      const pressSpy = jest.spyOn(user, "press");

      await pressButtons(user, story.title, ...viewerTaps);
      await advanceTime(1000);
      await pressButtons(user, "Finish");

      expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(story.items.map((item) => item.caption));
      expect(getButton("New story")).toBeOnTheScreen();
      expect(pressSpy).toHaveBeenCalledTimes(tapCount);
    },
  );

  test("speaks the picture that a swipe shows", async () => {
    const { platform } = await renderViewer({ settings: { speakOnPageTurn: true } });

    await swipePage(-200);

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Step 1", "Step 2"]);
  });

  test("passes a picture with nothing to play without a pulse", async () => {
    const { user } = await renderViewer({ items: [{}, {}], settings: { speakOnPageTurn: true } });

    await pressButtons(user, "Next");

    expect(await countFramePulses()).toBe(0);
  });
});
