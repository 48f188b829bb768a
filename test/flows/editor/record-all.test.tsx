import { screen } from "@testing-library/react-native";
import { failFileMoves, readMedia, readSavedStory, renderStoryEditor } from "@/test/support/editor";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildRecording } from "@/test/support/stories";

const SPEECH_DURATION_MS = 2000;

/** Speaks, then presses the button, for each of `buttonNames`. */
async function recordPictures(user, ...buttonNames) {
  for (const buttonName of buttonNames) {
    await advanceTime(SPEECH_DURATION_MS);
    await pressButtons(user, buttonName);
  }
}

test("makes a story of eight photos with a recording each in 23 taps, without typing", async () => {
  const photoCount = 8;
  const { user, platform } = await renderApp();
  const pressSpy = jest.spyOn(user, "press");
  platform.imagePicker.galleryPhotos = Array.from({ length: photoCount }, () => ({}));

  await pressButtons(user, "New story", "My day", "Gallery", "Record all");
  await recordPictures(user, ...Array(photoCount - 1).fill("Next picture"), "Done");
  await pressButtons(user, "Save");

  // Each visit to the picker takes a tap for each photo and one to confirm. One more tap allows the microphone.
  const systemTapCount = platform.imagePicker.requestedImageCounts.length * (photoCount + 1) + 1;
  expect(pressSpy.mock.calls.length + systemTapCount).toBe(23);
  const savedRecordings = await Promise.all(
    readSavedStory(platform).items.map((item) => readMedia(platform, item.audioUri)),
  );
  expect(savedRecordings).toHaveLength(photoCount);
  expect(savedRecordings).toEqual(platform.audioRecorder.recordings);
});

test("records only the pictures that have no recording", async () => {
  const [firstRecording, thirdRecording] = [buildRecording(), buildRecording()];
  const { user, platform } = await renderStoryEditor({ items: [firstRecording, {}, thirdRecording, {}] });

  await pressButtons(user, "Record the rest");
  await recordPictures(user, "Next picture", "Done");
  await pressButtons(user, "Save");

  const newRecording = { audioUri: expect.any(String) };
  expect(readSavedStory(platform).items).toMatchObject([firstRecording, newRecording, thirdRecording, newRecording]);
});

test("skips no picture for a double tap on Next picture", async () => {
  const { user } = await renderStoryEditor();
  await pressButtons(user, "Record all");
  await advanceTime(SPEECH_DURATION_MS);

  await pressButtons(user, "Next picture", "Next picture");

  expect(screen.getByLabelText("Picture 2 of 3")).toBeOnTheScreen();
});

test("carries on with the next picture after Stop", async () => {
  const { user, platform } = await renderStoryEditor();
  await pressButtons(user, "Record all");

  await recordPictures(user, "Stop", "Next picture");

  expect(platform.audioRecorder.isRecording).toBe(true);
});

test("stores every recording that did not fit with one Try again", async () => {
  const { user, platform } = await renderStoryEditor({ itemCount: 2 });
  const restoreFileMoves = failFileMoves(platform);
  await pressButtons(user, "Record all");
  await recordPictures(user, "Next picture", "Stop");
  restoreFileMoves();

  await pressButtons(user, "Try again", "Done", "Save");

  expect(readSavedStory(platform).items).toMatchObject(Array(2).fill({ audioUri: expect.any(String) }));
});

test("asks for a refused microphone only once", async () => {
  const { user, platform } = await renderStoryEditor();
  platform.audioRecorder.promptResult = "denied";
  const requestSpy = jest.spyOn(platform.audioRecorder, "requestPermission");

  await pressButtons(user, "Record all", "Next picture");

  expect(requestSpy).toHaveBeenCalledTimes(1);
  expect(getButton("Record")).toBeDisabled();
});
