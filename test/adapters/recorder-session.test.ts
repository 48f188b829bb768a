import { Platform } from "react-native";
import { startRecorderSession } from "@/platform/expo/recorder-session";
import { audio, resetAudio, setAudioModeAsync } from "./mocks/expo-audio";
import { disk, resetDisk } from "./mocks/expo-file-system";

jest.mock("expo-audio", () => require("./mocks/expo-audio"));
jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));
jest.useFakeTimers();

async function startSession() {
  return { session: await startRecorderSession(), recorder: audio.recorders.at(-1) };
}

async function stopSession(session) {
  const [fileUri] = await Promise.all([session.stopRecording(), jest.runAllTimersAsync()]);
  return fileUri;
}

function expectReleasedMicrophone() {
  expect(audio.recorders.at(-1).isReleased).toBe(true);
  expect(audio.calls.at(-1)).toBe("playback mode");
}

beforeEach(() => {
  resetAudio();
  resetDisk();
});

test("is in recording mode from before preparing until after stopping", async () => {
  await stopSession(await startRecorderSession());

  expect(audio.calls).toEqual(["recording mode", "prepare", "record", "stop", "playback mode"]);
});

test("records one channel in the platform's .m4a format", async () => {
  const { recorder } = await startSession();

  expect(recorder.options).toMatchObject({
    extension: ".m4a",
    numberOfChannels: 1,
    outputFormat: Platform.select({ ios: "aac ", android: "mpeg4" }),
  });
});

test("returns a new file for each recording", async () => {
  const firstUri = await stopSession(await startRecorderSession());
  const secondUri = await stopSession(await startRecorderSession());

  expect([...disk.files.keys()]).toEqual([firstUri, secondUri]);
});

test("reports that it is recording right after the start", async () => {
  expect((await startRecorderSession()).getStatus().isRecording).toBe(true);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])("converts a metering of %s dB to level %s", async (decibels, expectedLevel) => {
  const { session, recorder } = await startSession();

  recorder.metering = decibels;

  expect(session.getStatus().level).toBe(expectedLevel);
});

test("rejects and releases the microphone when the recorder does not start", async () => {
  audio.isSessionRefused = true;

  await expect(startRecorderSession()).rejects.toThrow("did not start");
  expectReleasedMicrophone();
});

test("keeps a recording that a phone call ended without an event", async () => {
  const { session, recorder } = await startSession();

  Object.assign(recorder, { isRecording: false, finishStatus: null });

  expect(session.getStatus().isRecording).toBe(false);
  expect(await stopSession(session)).toBe(recorder.uri);
});

test.each([{ hasError: true }, { hasError: false, mediaServicesDidReset: true }])(
  "ends and rejects the recording after the event %j",
  async (status) => {
    const { session, recorder } = await startSession();

    recorder.emitStatus(status);

    expect(session.getStatus().isRecording).toBe(false);
    await expect(stopSession(session)).rejects.toThrow("invalid");
  },
);

test("deletes the file and releases the microphone when an error follows the stop", async () => {
  const { session, recorder } = await startSession();
  recorder.finishStatus = { isFinished: true, hasError: true };

  await expect(stopSession(session)).rejects.toThrow("invalid");
  expect(disk.files.size).toBe(0);
  expectReleasedMicrophone();
});

test("rejects an empty file", async () => {
  const { session, recorder } = await startSession();
  disk.files.set(recorder.uri, []);

  await expect(stopSession(session)).rejects.toThrow("byteCount=0");
});

test("keeps the recording when the system refuses the playback mode", async () => {
  const { session, recorder } = await startSession();
  setAudioModeAsync.mockRejectedValueOnce(new Error("Session is busy"));

  expect(await stopSession(session)).toBe(recorder.uri);
});
